import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startLiveTestServer } from './test-server';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) throw new Error('Name the command to run against the test server.');

const server = await startLiveTestServer({ minimumAppVersion: '1.0.0' });
const child = spawn(command, commandArguments, { stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill());
const [exitCode] = await once(child, 'exit').finally(server.stop);
process.exit(exitCode ?? 1);
