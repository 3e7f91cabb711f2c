import { extname } from 'node:path';
import { Argument, InvalidArgumentError, Option, type Command } from 'commander';
import { EXPORT_NAMES } from '../office/exports/names';
import { readDay } from '../office/import/spelling';
import { parseDay } from './arguments';
import { download } from './officeClient';

/** Every option but `output` is a parameter of the route. */
type Options = { output?: string } & Record<string, string>;

const output = (description = 'write to a file'): Option =>
  new Option('-o, --output <file>', description);
const language = (): Option =>
  new Option('--lang <language>', 'its language').choices(['de', 'en']).default('de');

/** What the office opens or prints. */
export function addDownloadCommands(office: Command): void {
  office
    .command('export')
    .description('print an export as CSV, or write it as a workbook')
    .addArgument(new Argument('<name>', 'the export').choices(EXPORT_NAMES))
    .option('--from <date>', 'the first day', parseDay)
    .option('--to <date>', 'the last day', parseDay)
    .option('--since <time>', 'of open, only what was raised from this day or time on')
    .addOption(output('write to a file; a name that ends in .xlsx gives a workbook'))
    .action((name: string, options: Options) => {
      const isWorkbook = extname(options.output ?? '').toLowerCase() === '.xlsx';
      return fetchWith(`/office/export/${name}.${isWorkbook ? 'xlsx' : 'csv'}`, options);
    });

  office
    .command('record')
    .description("print an assignment's service record as one HTML page")
    .argument('<id>', 'the assignment')
    .addOption(language())
    .addOption(output())
    .action((id: string, options: Options) =>
      fetchWith(`/office/assignments/${encodeURIComponent(id)}/record`, options),
    );

  office
    .command('statement')
    .description("print all clients' monthly statements, or one client's, as one HTML page")
    .argument('[client]', 'the id of that one client')
    .requiredOption('--month <month>', 'the month, like 2027-01', parseMonth)
    .addOption(language())
    .addOption(output())
    .action((id: string | undefined, options: Options) =>
      fetchWith(
        id === undefined
          ? '/office/statements'
          : `/office/clients/${encodeURIComponent(id)}/statement`,
        options,
      ),
    );
}

function fetchWith(path: string, { output: file, ...parameters }: Options): Promise<void> {
  return download(`${path}?${new URLSearchParams(parameters)}`, file);
}

/** Takes 2027-01, 01.2027, 1/2027 and Januar 2027. With a short year, either could be the month. */
function parseMonth(typed: string): string {
  const month = typed.trim();
  const first = readDay(`${month}-01`) ?? readDay(`1.${month.replace(/[-/]/, '.')}`);
  if (first && /\d{4}/.test(month)) return first.slice(0, 'YYYY-MM'.length);
  throw new InvalidArgumentError('Write a month like 2027-01.');
}
