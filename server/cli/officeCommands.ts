import { Option, type Command } from 'commander';
import { CSV_LISTS } from '../office/import/listNames';
import { addDownloadCommands } from './downloadCommands';
import { importFiles } from './importFiles';
import { printFeed, say, setPassword } from './office';

const CONNECTION_HELP = `
Talks to GATEWAY_URL with OFFICE_KEY. Without them, it talks to the demo on this machine.`;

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

  addDownloadCommands(office);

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
