import { parseArgs } from 'node:util';
import { createBusinessInput } from '@mohur/contract';
import { connectDatabase } from './database/connection';
import { createBusiness } from './services/business/create';
import { databaseSettings, readSettings } from './settings';
import { Refusal } from './support/refusal';
import { systemClock } from './support/time';

const usage = `Usage: npm run business:create -- --name NAME --phone PHONE --email EMAIL --owner-email EMAIL
         --country AZ --currency AZN --language az`;

function stop(problems: string[]): never {
  console.error([...problems, usage].join('\n'));
  process.exit(1);
}

const option = { type: 'string' } as const;
const { values } = parseArgs({
  strict: false,
  options: {
    name: option,
    phone: option,
    email: option,
    'owner-email': option,
    country: option,
    currency: option,
    language: option,
  },
});

const input = createBusinessInput.safeParse({
  ...values,
  ownerEmail: values['owner-email'],
  defaultLanguage: values.language,
});
if (!input.success) stop(input.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`));

const { database, pool } = connectDatabase(readSettings(databaseSettings).DATABASE_URL);
try {
  const business = await createBusiness({ database, clock: systemClock }, input.data);
  console.log(`Created ${business.name} (${business.id}).`);
  console.log(`The running server mails ${input.data.ownerEmail} an invitation.`);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  stop(Object.entries(error.body.fields ?? {}).map(([field, problem]) => `${field}: ${problem}`));
} finally {
  await pool.end();
}
