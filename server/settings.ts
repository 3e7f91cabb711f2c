import { resolve } from 'node:path';
import { z } from 'zod';

const DAY_SECONDS = 24 * 60 * 60;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const addresses = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine((list) => list.every((entry) => address.safeParse(entry).success), {
    error: 'must be true, false or the addresses of the proxies, separated by commas',
  });

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be unset for SQLite')
    .optional(),
  // Behind a proxy that is not trusted, all callers would share one limit on failed sign-ins.
  TRUST_PROXY: z.union([z.stringbool(), addresses]).default(['loopback']),
  ACCESS_TOKEN_TTL_SECONDS: wholeNumber(1, 365 * DAY_SECONDS).default(900),
  REFRESH_TOKEN_TTL_SECONDS: wholeNumber(1, 365 * DAY_SECONDS).default(14 * DAY_SECONDS),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  trustProxy: boolean | string[];
  accessTokenTtlSeconds: number;
  refreshTokenTtlSeconds: number;
  logLevel: (typeof LOG_LEVELS)[number];
}

/** An empty variable counts as unset. The error is one line and never repeats the value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Bad setting: ${faults.join('; ')}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    accessTokenTtlSeconds: data.ACCESS_TOKEN_TTL_SECONDS,
    refreshTokenTtlSeconds: data.REFRESH_TOKEN_TTL_SECONDS,
    logLevel: data.LOG_LEVEL,
  };
}
