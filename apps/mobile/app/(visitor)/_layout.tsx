import { Redirect, Stack } from 'expo-router';
import { useSession } from '../../src/stores/session';

export const unstable_settings = { anchor: 'sign-in' };

export default function VisitorLayout() {
  const { status, returnTo } = useSession();
  if (status === 'signedIn') return <Redirect href={returnTo} withAnchor />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
