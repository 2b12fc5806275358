import { zodResolver } from '@hookform/resolvers/zod';
import type { FeedbackForm, FormFields } from '@mohur/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { api } from '../lib/api/client';
import {
  blankDraft,
  draftOf,
  finishedDraft,
  formDraftSchema,
  type FormDraft,
} from '../lib/feedback/form-drafts';
import { readStored, removeStored, writeStored } from '../lib/storage';
import { useMembership } from './membership';
import { useAction } from './requests';

export type BuilderForm = UseFormReturn<FormDraft, unknown, FormFields>;

const useDraftKey = (formId = 'new') => `mohur.formDraft.${useMembership().staff.id}.${formId}`;

/** The builder's form. Whatever differs from `saved` is kept on the phone for this member, as it is typed. */
export function useDraftedForm(saved?: FeedbackForm) {
  const { business } = useMembership();
  const key = useDraftKey(saved?.id);
  const startingPoint = saved ? draftOf(saved) : blankDraft(business.languages);
  const form: BuilderForm = useForm({ resolver: zodResolver(finishedDraft), defaultValues: startingPoint });
  const values = useWatch({ control: form.control });
  const { isDirty } = useFormState({ control: form.control });
  const [storedDraft, setStoredDraft] = useState<'loading' | 'restored' | 'none'>('loading');

  useEffect(() => {
    void readStored(key, formDraftSchema).then((draft) => {
      if (draft) form.reset(draft, { keepDefaultValues: true });
      setStoredDraft(draft ? 'restored' : 'none');
    });
  }, [form, key]);

  useEffect(() => {
    if (storedDraft !== 'loading') void (isDirty ? writeStored(key, values) : removeStored(key));
  }, [storedDraft, isDirty, key, values]);

  const showFresherForm = useEffectEvent(() => {
    if (!isDirty) form.reset(startingPoint);
  });
  useEffect(() => showFresherForm(), [saved]);

  function discardDraft() {
    form.reset(startingPoint);
    setStoredDraft('none');
  }

  return { form, hasDraft: isDirty, wasRestored: storedDraft === 'restored', discardDraft };
}

export function useSaveFeedbackForm(id?: string) {
  const draftKey = useDraftKey(id);
  return useAction(async (fields: FormFields) => {
    await (id ? api.patch(`/forms/${id}`, fields) : api.post('/forms', fields));
    await removeStored(draftKey);
  });
}

export function useDeleteFeedbackForm(id: string) {
  const draftKey = useDraftKey(id);
  const path = `/forms/${id}`;
  return useAction(() => api.delete(path).then(() => removeStored(draftKey)), { spares: () => path });
}
