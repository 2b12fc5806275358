import { appVersion } from '@mohur/contract';
import { z } from 'zod';

const missing = { error: 'is not set' };
const secret = z.string(missing).min(32, 'must be at least 32 characters');
const address = (protocol: RegExp, example: string) =>
  z.string(missing).regex(protocol, `must be an address such as ${example}`);
const webAddress = (example: string) =>
  address(/^https?:\/\/./, example).transform((url) => url.replace(/\/$/, ''));

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const areProxies = (list: string) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success);

function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

export const trafficDefaults = { trustedProxies: 'loopback', requestsPerMinute: 60_000 };

export const databaseSettings = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user@host/mohur'),
});

export const serverSettings = databaseSettings
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(4000),
    PUBLIC_URL: webAddress('https://host'),
    JWT_SECRET: secret,
    PLATFORM_API_KEY: z.string(missing).min(16, 'must be at least 16 characters'),
    SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@host'),
    MAIL_FROM: z.string(missing).includes('@', 'must hold an email address'),
    TRUSTED_PROXIES: z
      .string()
      .refine(areProxies, 'must list addresses or ranges, such as 10.0.0.0/8,loopback')
      .default(trafficDefaults.trustedProxies),
    REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).default(trafficDefaults.requestsPerMinute),
    MINIMUM_APP_VERSION: appVersion.optional(),
    PUSH_GATEWAY_URL: address(/^https?:\/\/./, 'https://host/pushes').optional(),
    PUSH_GATEWAY_SECRET: z.string().min(16, 'must be at least 16 characters').optional(),
    FEEDBACK_MODEL_URL: webAddress('http://host:11434/v1').optional(),
    FEEDBACK_MODEL_NAME: z.string().optional(),
    FEEDBACK_MODEL_KEY: z.string().optional(),
    FEEDBACK_MODEL_COMMENTS: wholeNumber(1, 10_000).default(40),
  })
  .refine((settings) => !settings.PUSH_GATEWAY_URL || settings.PUSH_GATEWAY_SECRET, {
    path: ['PUSH_GATEWAY_SECRET'],
    error: 'must be set, to sign what is sent to PUSH_GATEWAY_URL',
  })
  .refine((settings) => !settings.FEEDBACK_MODEL_URL || settings.FEEDBACK_MODEL_NAME, {
    path: ['FEEDBACK_MODEL_NAME'],
    error: 'must name the model at FEEDBACK_MODEL_URL',
  });

/** Reads the environment, or ends the process with one line for each setting at fault. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  // Environment files and container tools write a setting that is left out as an empty one.
  const given = Object.entries(process.env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  for (const issue of result.error.issues) console.error(`${issue.path.join('.')} ${issue.message}`);
  process.exit(1);
}
