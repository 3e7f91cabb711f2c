import { Argument, Option, type Command } from 'commander';
import { EXPORT_NAMES } from '../office/exports/names';
import { CSV_LISTS } from '../office/import/listNames';
import { parseDay } from './arguments';
import { importFiles } from './importFiles';
import { exportCsv, printFeed, printRecord, say, setPassword } from './office';

const CONNECTION_HELP = `
Talks to GATEWAY_URL with OFFICE_KEY. Without them, it talks to the demo on this machine.`;

const output = (): Option => new Option('-o, --output <file>', 'write to a file');

export function addOfficeCommands(program: Command): void {
  const office = program.command('office').description('act as the back office');
  office.addHelpText('afterAll', CONNECTION_HELP);

  office
    .command('import')
    .description('send a plan; all of it is applied, or nothing')
    .argument('<files...>', 'JSON or CSV; together they are one import')
    .addOption(new Option('--list <name>', 'what the CSV files hold').choices(CSV_LISTS))
    .option('--encoding <name>', 'how the files are saved, such as windows-1252', 'utf-8')
    .option(
      '--replace <from..to>',
      'withdraw the unstarted visits of these days that the plan lacks',
    )
    .option('--dry-run', 'change nothing, and show what would change')
    .action(importFiles);

  office
    .command('feed')
    .description('print what the carers sent, one JSON event per line')
    .option('--after <cursor>', 'start behind the event with this cursor')
    .option('--follow', 'keep waiting for new events')
    .action(printFeed);

  office
    .command('export')
    .description('print a CSV export')
    .addArgument(new Argument('<name>', 'the export').choices(EXPORT_NAMES))
    .option('--from <date>', 'the first day', parseDay)
    .option('--to <date>', 'the last day', parseDay)
    .addOption(output())
    .action(exportCsv);

  office
    .command('record')
    .description("print an assignment's service record as one HTML page")
    .argument('<id>', 'the assignment')
    .addOption(new Option('--lang <language>', 'its language').choices(['de', 'en']).default('de'))
    .addOption(output())
    .action(printRecord);

  office
    .command('say')
    .description('write a chat message')
    .argument('<thread>', 'the id of the thread')
    .argument('<text>', 'the message, in quotes')
    .option('--name <name>', 'the sender that carers see', 'Büro')
    .action(say);

  office
    .command('password')
    .description("set an employee's password, typed or piped in, and end their sessions")
    .argument('<employee>', 'the id of the employee')
    .action(setPassword);
}
