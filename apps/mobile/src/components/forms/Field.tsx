import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormSetFocus,
} from 'react-hook-form';
import { describeFieldProblem } from '../../lib/api/failures';
import { Caption, Column, Text } from '../ui';

export interface FieldProps<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output>; setFocus: UseFormSetFocus<Values> };
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** The problem of a field such as multilingual text sits one level down, under the part at fault. */
export function firstProblem(error: unknown): string | undefined {
  if (!(error instanceof Object)) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstProblem).find(Boolean);
}

/** Binds a control to its form value. Spread `frame` on the `Field` around the control. */
export function useField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref: attachInput } = field;
  return {
    value,
    onChange,
    onBlur,
    attachInput,
    frame: { label, hint, problem: firstProblem(fieldState.error) },
  };
}

interface Props {
  label: string;
  hint?: string;
  problem?: string;
  children: ReactNode;
}

export function Field({ label, hint, problem, children }: Props) {
  return (
    <Column gap="small">
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote hint={hint} problem={problem} />
    </Column>
  );
}

export function FieldNote({ hint, problem }: Pick<Props, 'hint' | 'problem'>) {
  if (!problem) return hint ? <Caption>{hint}</Caption> : null;
  return (
    <Caption color="danger" role="alert">
      {describeFieldProblem(problem)}
    </Caption>
  );
}
