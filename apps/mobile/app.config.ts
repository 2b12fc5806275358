import type { ConfigContext } from 'expo/config';

/** Passes app.json on as it is, unless a release would be built without an HTTPS address for the API. */
export default function checkReleaseAddress({ config }: ConfigContext) {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL set to an https:// address.');
  }
  return config;
}
