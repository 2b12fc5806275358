import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { exportBundles } from '../../dev/expo';

const hermesMagic = 'c61fbc03c103191f';
const directory = await mkdtemp(join(tmpdir(), 'mohur-bundles-'));

beforeAll(() => exportBundles('apps/mobile', directory, ['--source-maps']));
afterAll(() => rm(directory, { recursive: true }));

const readJson = async (path) => JSON.parse(await readFile(join(directory, path), 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = async () => (await readJson('metadata.json')).fileMetadata[platform].bundle;

  it('is Hermes bytecode', async () => {
    const bundle = await readFile(join(directory, await bundlePath()));

    expect(bundle.subarray(0, 8).toString('hex')).toBe(hermesMagic);
  });

  it('is at most 8 MB', async () => {
    const { size } = await stat(join(directory, await bundlePath()));

    expect(size).toBeLessThanOrEqual(8_000_000);
  });

  it('carries only the fonts and the icon set in use', async () => {
    const { sources } = await readJson(`${await bundlePath()}.map`);
    const fontFiles = sources.filter((source) => /\.[ot]tf$/.test(source));

    expect(fontFiles.map((source) => basename(source)).sort()).toEqual([
      'Ionicons.ttf',
      'PlusJakartaSans_400Regular.ttf',
      'PlusJakartaSans_500Medium.ttf',
      'PlusJakartaSans_700Bold.ttf',
      'PlusJakartaSans_800ExtraBold.ttf',
    ]);
  });

  it('holds the app and nothing from dev/ or the browser preview', async () => {
    const { sources } = await readJson(`${await bundlePath()}.map`);

    expect(sources).toContain('/apps/mobile/app/_layout.tsx');
    expect(sources.filter((source) => /^\/dev\/|\/react-native-web\//.test(source))).toEqual([]);
  });
});
