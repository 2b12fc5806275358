import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useForm, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { confirm } from '../stores/confirmation';
import { useSession } from '../stores/session';

/** When fresher `values` arrive, they replace only the fields that the person hasn't changed. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  values: NoInfer<Values>,
) {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
}

export function useAskBeforeLeaving(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSession((session) => session.status === 'signedIn');

  usePreventRemove(hasChanges && isSignedIn, async ({ data }) => {
    const agreed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      dismissal: t('common.keepEditing'),
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}
