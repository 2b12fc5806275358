import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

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

/** Calls `finish` from an effect, after the render that lifted the question about discarding changes. */
export function useAfterSave(isSaved: boolean, finish: () => void) {
  const onSaved = useEffectEvent(finish);
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved]);
}
