import { resolve } from 'node:path';
import { readSettings } from './settings';

it('has safe defaults, also for variables that are empty', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    trustProxy: ['loopback'],
    accessTokenTtlSeconds: 900,
    refreshTokenTtlSeconds: 14 * 86_400,
    logLevel: 'info',
  });
});

it.each([
  [{ PORT: ' 0 ' }, { port: 0 }],
  [{ TRUST_PROXY: 'TRUE' }, { trustProxy: true }],
  [{ TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' }, { trustProxy: ['127.0.0.1', '10.0.0.0/8'] }],
  [{ LOG_LEVEL: 'WARN' }, { logLevel: 'warn' }],
])('reads %j', (environment, settings) => {
  expect(readSettings(environment)).toMatchObject(settings);
});

it.each([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'nginx'],
  ['ACCESS_TOKEN_TTL_SECONDS', '-5'],
  ['DATABASE_URL', 'mysql://user:secret@db/care'],
])('names %s=%s in one line, without its value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^Bad setting: ${name} must .*$`));
  expect(read).not.toThrow(value);
});
