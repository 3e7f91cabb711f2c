#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { addAdministrationCommands } from './administrationCommands';
import { EXIT_CODES_HELP, report } from './failures';
import { addOfficeCommands } from './officeCommands';
import { addServerCommands } from './serverCommands';

// `npm run` moves to the package, but file names are meant from where the user stands.
if (process.env.npm_lifecycle_event === 'cli') process.chdir(process.env.INIT_CWD ?? '.');

// A reader such as `head` may stop listening.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  process.exit(error.code === 'EPIPE' ? 0 : report(error));
});

const program = new Command('social-care-shift')
  .description("The gateway between the carers' phones and the back office.")
  .version(version)
  .exitOverride()
  .addHelpText('afterAll', EXIT_CODES_HELP);
addServerCommands(program);
addAdministrationCommands(program);
addOfficeCommands(program);

program.parseAsync().catch((error: unknown) => {
  process.exitCode = report(error);
});
