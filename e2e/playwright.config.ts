import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error("Chromium isn't on the PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

const phone = { width: 390, height: 844 };
const smallPhone = { width: 320, height: 568 };

export default defineConfig({
  globalSetup: './support/servers.ts',
  outputDir: './results/failures',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    timezoneId: 'Asia/Baku',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: ['en', 'az'].flatMap((language) => [
    { name: `journeys-${language}`, testDir: './journeys', use: { locale: language, viewport: phone } },
    ...[phone, smallPhone].map((viewport) => ({
      name: `tour-${language}-${viewport.width}`,
      testDir: './tours',
      use: { locale: language, viewport },
    })),
  ]),
});
