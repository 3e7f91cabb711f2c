import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '..');

/** Runs a package's command under this Node, which needs no shell on any platform. */
export async function runTool(
  entry: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve(entry), ...args], {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`${[entry, ...args].join(' ')} failed.`);
}

export function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  return runTool('expo/bin/cli', args, {
    cwd: resolve(ROOT, 'app'),
    env: { EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Runs a script's body, and ends with its message alone if it fails. */
export function runScript(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
