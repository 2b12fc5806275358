import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { resolveReleaseConfig } from '../../dev/expo';

const config = await resolveReleaseConfig('https://localhost');
const { infoPlist } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;
const iosPermissions = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const readAppFile = (path) => readFile(new URL(`../../apps/mobile/${path}`, import.meta.url));

it('has its own name, ids and scheme', () => {
  expect(config).toMatchObject({
    name: 'Mohur Business',
    scheme: 'mohur',
    ios: { bundleIdentifier: 'az.mohur.business' },
    android: { package: 'az.mohur.business' },
  });
});

it.each([
  ['icon', config.icon],
  ['adaptive icon', config.android.adaptiveIcon.foregroundImage],
  ['splash screen', config.plugins.find(([name]) => name === 'expo-splash-screen')[1].image],
])('has a picture of 1024 by 1024 for the %s', async (_use, path) => {
  const png = await readAppFile(path);

  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1024,
    height: 1024,
  });
});

describe('permissions', () => {
  it('asks iOS only for the camera and photos', () => {
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(asked.sort()).toEqual(iosPermissions);
  });

  it.each(['en', 'az'])('words both requests in %s', async (language) => {
    const { ios } = JSON.parse(String(await readAppFile(config.locales[language])));

    expect(Object.keys(ios).sort()).toEqual(iosPermissions);
  });

  it('asks Android only for the camera, photos and what needs no consent', () => {
    const asked = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
    const photosUpToAndroid12 = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
    const withoutConsent = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];

    expect(asked.sort()).toEqual(['CAMERA', ...photosUpToAndroid12, ...withoutConsent].sort());
  });
});

describe('a release', () => {
  it.each(['http://localhost', ''])(
    'refuses to be built with the API address "%s"',
    { timeout: 60_000 },
    async (apiUrl) => {
      await expect(resolveReleaseConfig(apiUrl)).rejects.toThrow('set to an https:// address');
    },
  );

  it('has iOS refuse plain HTTP across the internet', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("keeps Android's refusal of plain HTTP", () => {
    expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });
});
