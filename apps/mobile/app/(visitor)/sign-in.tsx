import { NoActiveBusiness } from '../../src/components/auth/NoActiveBusiness';
import { SignInForm } from '../../src/components/auth/SignInForm';
import { useSession } from '../../src/stores/session';

export default function SignInScreen() {
  const status = useSession((session) => session.status);
  return status === 'noBusiness' ? <NoActiveBusiness /> : <SignInForm />;
}
