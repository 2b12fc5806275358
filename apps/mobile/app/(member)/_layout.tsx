import { Stack } from 'expo-router';
import { ArrivalAlerts } from '../../src/components/navigation/ArrivalAlerts';
import { LeaveForSignIn } from '../../src/components/navigation/LeaveForSignIn';
import { useMembershipWatch } from '../../src/hooks/membership';
import { useSession } from '../../src/stores/session';

export const unstable_settings = { anchor: '(tabs)' };

function MemberScreens() {
  useMembershipWatch();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ArrivalAlerts />
    </>
  );
}

export default function MemberLayout() {
  const status = useSession((session) => session.status);
  return status === 'signedIn' ? <MemberScreens /> : <LeaveForSignIn reason={status} />;
}
