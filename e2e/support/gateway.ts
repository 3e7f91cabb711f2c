import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildFolder } from '../../server/cli/buildFolder';
import { Command } from '../../server/cli/testing/command';

export interface RunningGateway {
  address: string;
  command: Command;
  dataDir: string;
  stop: () => Promise<void>;
}

/** The built command as a process of its own, on a database of its own. */
export async function runGateway(
  args: string[],
  timeZone?: string,
  built = buildFolder('.'),
): Promise<RunningGateway> {
  const dataDir = mkdtempSync(join(tmpdir(), 'social-care-shift-'));
  const command = new Command([join(built, 'cli/main.js')], {
    BUILD_DIR: built,
    DATA_DIR: dataDir,
    ...(timeZone && { TZ: timeZone }),
  });
  const { address, stop } = await command.listen(args);
  return {
    address,
    dataDir,
    command: command.with({ GATEWAY_URL: address }),
    async stop() {
      await stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
