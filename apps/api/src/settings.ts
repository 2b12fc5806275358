import { z } from 'zod';

const missing = { error: 'is not set' };
const secret = z.string(missing).min(32, 'must be at least 32 characters');
const address = (protocol: RegExp, example: string) =>
  z.string(missing).regex(protocol, `must be an address such as ${example}`);

export const databaseSettings = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user@host/mohur'),
});

export const serverSettings = databaseSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').default(4000),
  PUBLIC_URL: address(/^https?:\/\/./, 'https://host').transform((url) => url.replace(/\/$/, '')),
  JWT_SECRET: secret,
  PLATFORM_API_KEY: z.string(missing).min(16, 'must be at least 16 characters'),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@host'),
  MAIL_FROM: z.string(missing).includes('@', 'must hold an email address'),
  TRUSTED_PROXIES: z.string().default('loopback'),
});

/** Reads the environment, or ends the process with one line for each setting at fault. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const issue of result.error.issues) console.error(`${issue.path.join('.')} ${issue.message}`);
  process.exit(1);
}
