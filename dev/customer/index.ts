import type { Customer, ErrorBody } from '@mohur/contract';
import { isAxiosError } from 'axios';
import { feedbackCommands } from './feedback';
import { orderCommands } from './orders';
import { platform } from './platform';
import { reservationCommands } from './reservations';

const commands = [...orderCommands, ...reservationCommands, ...feedbackCommands];
const pretendCustomer = {
  externalId: 'pretend-customer',
  displayName: 'Səma Nuriyeva',
  language: 'az',
  phone: '+994505559000',
  pushToken: 'pretend-push-token',
};

const [name, ...commandArguments] = process.argv.slice(2);
const command = commands.find((candidate) => candidate.name === name);
if (!command) {
  console.log('A pretend customer app. With `npm run dev` running:\n');
  for (const known of commands) console.log(`  npm run dev:customer ${known.name} ${known.help}`);
  process.exit(name ? 1 : 0);
}

try {
  await command.run(await platform.post<Customer>('/customers', pretendCustomer), commandArguments);
} catch (error) {
  if (!isAxiosError<ErrorBody>(error)) throw error;
  console.error(error.response?.data.message ?? "The API doesn't answer. Start it with `npm run dev`.");
  process.exit(1);
}
