import { existsSync } from 'node:fs';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const SECRET = 'must be set, to at least 32 characters';
const PORT = 'must be a number from 0 to 65535';

const rules = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@localhost:5432/walkboard'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://moves.example.com')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z.stringbool('must be true or false').default(false),
  JWT_SECRET: z.string(SECRET).min(32, SECRET),
  SMTP_URL: address(/^smtps?$/, 'smtp://127.0.0.1:2525'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').default('walkboard@localhost'),
  MEDIA_DIR: z.string().default('data/media'),
  SMS_GATEWAY_URL: address(/^https?$/, 'http://127.0.0.1:13013').optional(),
  SMS_GATEWAY_USER: z.string().optional(),
  SMS_GATEWAY_PASSWORD: z.string().optional(),
  SMS_CALLBACK_SECRET: z.string().optional(),
  YANDEX_MAPS_KEY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

const SMS_SETTINGS = [
  'SMS_GATEWAY_URL',
  'SMS_GATEWAY_USER',
  'SMS_GATEWAY_PASSWORD',
  'SMS_CALLBACK_SECRET',
] as const;

const serverRules = rules
  .superRefine((values, context) => {
    const missing = SMS_SETTINGS.filter((name) => !values[name]);
    if (missing.length === SMS_SETTINGS.length) return;
    for (const name of missing) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'must be set when any other SMS setting is',
      });
    }
  })
  .transform((values) => ({ ...values, PUBLIC_URL: values.PUBLIC_URL ?? `http://localhost:${values.PORT}` }));

export type Settings = z.output<typeof serverRules>;
type Environment = Record<string, string | undefined>;

/** The environment, with what a `.env` file in the working folder adds. An empty value counts as not set. */
export function environment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

function check<Checked>(schema: z.ZodType<Checked>, values: Environment): Checked {
  const { data, error } = schema.safeParse(values);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
  return data;
}

export function readSettings(values: Environment): Settings {
  return check(serverRules, values);
}

export function readDatabaseUrl(values: Environment): string {
  return check(rules.pick({ DATABASE_URL: true }), values).DATABASE_URL;
}
