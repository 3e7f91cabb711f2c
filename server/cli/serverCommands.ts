import type { Command } from 'commander';

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT                       8080
  HOST                       127.0.0.1
  DATA_DIR                   ./data, the folder of the SQLite database
  DATABASE_URL               postgres://… to use PostgreSQL instead (not in the demo)
  TRUST_PROXY                the addresses of the reverse proxies
  ACCESS_TOKEN_TTL_SECONDS   900
  REFRESH_TOKEN_TTL_SECONDS  1209600 (14 days unused)
  LOG_LEVEL                  debug, info, warn, error or silent`;

// Each action loads its own code, so that the thin clients start without the gateway's.
export function addServerCommands(program: Command): void {
  program
    .command('demo')
    .description('run the gateway with the web preview and a fictional provider')
    .option('--reset', "delete the demo's data and start over")
    .addHelpText('after', SETTINGS_HELP)
    .action(async (options: { reset?: boolean }) => {
      await (await import('./runDemo')).runDemo(options);
    });

  program
    .command('serve')
    .description('run the gateway')
    .option('--web', 'also serve the web preview of the app')
    .addHelpText('after', SETTINGS_HELP)
    .action(async (options: { web?: boolean }) => (await import('./serve')).serve(options));
}
