import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useSession } from '../stores/session';
import { useAskBeforeLeaving } from './forms';

/** Steps inside one route. Going back returns to the first step, and from there asks about unsaved changes. */
export function useSteps<Step>(
  first: Step,
  { isChanged, isSaved }: { isChanged: boolean; isSaved: boolean },
) {
  const [step, setStep] = useState(first);
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  useAskBeforeLeaving(step === first && isChanged && !isSaved);
  usePreventRemove(step !== first && isSignedIn && !isSaved, () => setStep(first));
  return [step, setStep] as const;
}
