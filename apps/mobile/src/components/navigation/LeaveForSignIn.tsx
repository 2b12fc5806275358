import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSession, type SessionEnding } from '../../stores/session';

export function LeaveForSignIn({ reason }: { reason: SessionEnding }) {
  const [lastScreen] = useState({ pathname: usePathname(), params: useGlobalSearchParams() });

  useEffect(() => {
    if (reason === 'expired') useSession.setState({ returnTo: lastScreen });
  }, [reason, lastScreen]);

  return <Redirect href="/sign-in" />;
}
