import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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

  it('holds the app and nothing from dev/ or the browser preview', async () => {
    const { sources } = await readJson(`${await bundlePath()}.map`);

    expect(sources).toContain('/apps/mobile/app/_layout.tsx');
    expect(sources.filter((source) => /^\/dev\/|\/react-native-web\//.test(source))).toEqual([]);
  });
});
