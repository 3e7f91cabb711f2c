import type { Command } from 'commander';
import { parseDay } from './arguments';
import type * as Administration from './administration';

const DATABASE_HELP = '\nWorks on the database in DATA_DIR (./data) or at DATABASE_URL.';

const load = (): Promise<typeof Administration> => import('./administration');

export function addAdministrationCommands(program: Command): void {
  const org = program.command('org').description('manage organisations');
  org.addHelpText('afterAll', DATABASE_HELP);

  org
    .command('create')
    .description('create an organisation and print its office key, which is shown only once')
    .argument('<code>', 'what its carers type at sign-in')
    .requiredOption('--name <name>', 'the name on its service records')
    .option('--time-zone <zone>', 'where its days begin and end', 'Europe/Berlin')
    .action(async (code: string, options: { name: string; timeZone: string }) =>
      (await load()).create({ code, ...options }),
    );

  org
    .command('rotate-key')
    .description('replace the office key; the old one stops working at once')
    .argument('<code>', 'the organisation')
    .action(async (code: string) => (await load()).rotateKey(code));

  program
    .command('backup')
    .description('write a consistent copy of the SQLite database, also while it is in use')
    .argument('<file>', 'a file that does not exist yet')
    .addHelpText('after', '\nWorks on the database in DATA_DIR (./data).')
    .action(async (file: string) => (await load()).backup(file));

  program
    .command('purge')
    .description("delete an organisation's older plans, records, messages and feed events")
    .argument('<code>', 'the organisation')
    .requiredOption('--before <date>', 'the first day to keep', parseDay)
    .option('--include-leavers', 'also take the unfinished work of inactive employees')
    .option('--yes', 'delete; without it, only the counts are shown')
    .addHelpText('after', DATABASE_HELP)
    .action(async (code: string, options: Administration.PurgeOptions) =>
      (await load()).purge(code, options),
    );
}
