import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { discardQuestion } from '../lib/discard-question';
import { confirm } from '../stores/confirmation';
import { useSession } from '../stores/session';

/** Lets Android's back button close a step that isn't a screen of its own. */
export function useAndroidBack(close: () => void) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [close]),
  );
}

/** Runs `onBack` in place of leaving the screen. A session that has ended always leaves. */
export function useInterceptBack(intercepts: boolean, onBack: (leave: () => void) => void) {
  const navigation = useNavigation();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  usePreventRemove(intercepts && isSignedIn, ({ data }) => onBack(() => navigation.dispatch(data.action)));
}

export function useAskBeforeLeaving(hasChanges: boolean) {
  useInterceptBack(hasChanges, async (leave) => {
    if (await confirm(discardQuestion())) leave();
  });
}

/** Steps inside one route. Going back returns to the first step, and from there asks about unsaved changes. */
export function useSteps<Step>(
  first: Step,
  { isChanged, isSaved }: { isChanged: boolean; isSaved: boolean },
) {
  const [step, setStep] = useState(first);
  useAskBeforeLeaving(step === first && isChanged && !isSaved);
  useInterceptBack(step !== first && !isSaved, () => setStep(first));
  return [step, setStep] as const;
}
