import { migrateDatabase } from '../apps/api/src/database/migrator';
import { startWorker } from '../apps/api/src/jobs/worker';
import type { Mail } from '../apps/api/src/mail/mailer';
import { createDatabaseIfMissing, devDatabaseUrl } from './databases';
import { seedDemoOnce } from './demo';
import { demoLogins, demoPassword } from './demo/logins';
import { spawnExpo } from './expo';
import { createLoggingGateway } from './logging-gateway';
import { startMailSink } from './mail-sink';
import { isPortFree, localNetworkAddress } from './network';
import { buildDevApp, createDevContext } from './server';

function stopWith(advice: string): never {
  console.error(advice);
  process.exit(1);
}

async function choosePort(setting: string, usual: number) {
  const port = Number(process.env[setting] ?? usual);
  return (await isPortFree(port)) ? port : stopWith(`Port ${port} is taken. Set ${setting} to a free one.`);
}

async function prepareDatabase() {
  try {
    await createDatabaseIfMissing(decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1)));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    stopWith(
      `Can't use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@host/mohur_dev.`,
    );
  }
  await migrateDatabase(devDatabaseUrl);
}

function printMail({ to, subject, text }: Mail) {
  console.log(`\nMail to ${to}: ${subject}\n  ${/^http\S+$/m.exec(text)?.[0] ?? text}`);
}

const apiPort = await choosePort('PORT', 4000);
const metroPort = await choosePort('METRO_PORT', 8081);
const previewPort = await choosePort('PREVIEW_PORT', 8082);
const address = (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??= localNetworkAddress());
const publicUrl = `http://${address}:${apiPort}`;

await prepareDatabase();
const sink = await startMailSink(printMail);
const context = {
  ...createDevContext({ databaseUrl: devDatabaseUrl, smtpUrl: sink.url, publicUrl }),
  pushGateway: createLoggingGateway(console.log),
};
await seedDemoOnce(context);
await buildDevApp(context).listen({ host: process.env.HOST ?? '0.0.0.0', port: apiPort });
const worker = await startWorker(context);

const bundlers = [
  spawnExpo('apps/mobile', ['start', '--port', String(metroPort)], publicUrl),
  spawnExpo('dev/preview', ['start', '--port', String(previewPort)], `http://localhost:${apiPort}`),
];
process.on('exit', () => bundlers.forEach((bundler) => bundler.kill()));
for (const bundler of bundlers)
  bundler.on('exit', (code) => code && stopWith('A bundler stopped. Its error is above.'));
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => worker.stop().finally(() => process.exit(0)));

console.log(`
Mohur is running. Ctrl-C stops it.

  Browser preview  http://localhost:${previewPort}
  Phone (Expo Go)  exp://${address}:${metroPort}
  API              http://localhost:${apiPort} (described at /openapi.json)

Test logins, all with the password "${demoPassword}":
${Object.values(demoLogins)
  .map(({ email, purpose }) => `  ${email.padEnd(22)} ${purpose}`)
  .join('\n')}
`);
