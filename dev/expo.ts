import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const expoCommand = createRequire(import.meta.url).resolve('expo/bin/cli');

// With these, Expo needs neither an account nor the internet.
const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type Project = 'apps/mobile' | 'dev/preview';

const directoryOf = (project: Project) => fileURLToPath(new URL(`../${project}`, import.meta.url));

export function spawnExpo(project: Project, commandArguments: string[], apiUrl: string) {
  return spawn(process.execPath, [expoCommand, ...commandArguments], {
    cwd: directoryOf(project),
    env: { ...process.env, ...offline, NODE_ENV: undefined, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function exportBundles(project: Project, directory: string, flags: string[] = []) {
  const child = spawnExpo(project, ['export', '--output-dir', directory, ...flags], 'https://localhost');
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo export failed for ${project}`);
}

/** The app's config as a release build would get it, after every plugin has run. */
export async function resolveReleaseConfig(apiUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expoCommand, 'config', '--type', 'introspect', '--json'],
    {
      cwd: directoryOf('apps/mobile'),
      env: { ...process.env, ...offline, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  return JSON.parse(stdout);
}
