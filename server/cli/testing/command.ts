import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

export type Environment = Record<string, string | undefined>;

export interface Outcome {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface Listening {
  address: string;
  /** Resolves once the process has ended. */
  stop: (signal?: NodeJS.Signals) => Promise<Outcome>;
}

/** Whatever the developer's shell holds, a command under test touches no real gateway or data. */
const UNSET = { DATABASE_URL: '', GATEWAY_URL: '', OFFICE_KEY: '', HOST: '', LOG_LEVEL: '' };
const KEPT_CHARACTERS = 10_000;

/** A Node program as a real process. `entry` is what follows `node`. */
export class Command {
  constructor(
    private readonly entry: string[],
    private readonly environment: Environment = {},
    private readonly cwd?: string,
  ) {}

  with(environment: Environment): Command {
    return new Command(this.entry, { ...this.environment, ...environment }, this.cwd);
  }

  spawn(args: string[]): ChildProcessWithoutNullStreams {
    const env = { ...process.env, ...UNSET, PORT: '0', ...this.environment };
    const child = spawn(process.execPath, [...this.entry, ...args], { env, cwd: this.cwd });
    const kill = (): void => void child.kill('SIGKILL');
    process.on('exit', kill);
    return child.on('exit', () => process.off('exit', kill));
  }

  async run(args: string[], input = ''): Promise<Outcome> {
    const child = this.spawn(args);
    // A command that reads no input may be gone before it is written.
    child.stdin.on('error', () => {}).end(input);
    const [stdout, stderr] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    return { status: child.exitCode, stdout, stderr };
  }

  /** The output of a run that must succeed. */
  async output(args: string[], input?: string): Promise<string> {
    const { status, stdout, stderr } = await this.run(args, input);
    if (status !== 0) throw new Error(`"${args.join(' ')}" ended with ${status}: ${stderr}`);
    return stdout;
  }

  /** Starts a server and waits until it prints its address. Only the end of its log is kept. */
  async listen(args: string[]): Promise<Listening> {
    const child = this.spawn(args);
    const ended = Promise.all([text(child.stderr), once(child, 'close')]);
    let stdout = '';
    const address = await new Promise<string>((resolve, reject) => {
      child.stdout.setEncoding('utf8').on('data', (chunk: string) => {
        stdout = stdout.slice(-KEPT_CHARACTERS) + chunk;
        const found = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk);
        if (found) resolve(found[0]);
      });
      void ended.then(([stderr]) => reject(new Error(`It did not start: ${stderr}`)));
    });
    const stop: Listening['stop'] = async (signal = 'SIGTERM') => {
      child.kill(signal);
      const [stderr] = await ended;
      return { status: child.exitCode, stdout, stderr };
    };
    return { address, stop };
  }
}
