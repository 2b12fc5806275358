import type { FieldValues } from 'react-hook-form';
import { useMembership } from '../../hooks/membership';
import { MultipleChoiceField, useField, type FieldProps } from '../forms';

/** Offers the member's active branches, and a deactivated one only while it's chosen. */
export function BranchesField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { branches } = useMembership();
  const chosen: string[] = useField(props).value;
  const offered = branches.filter((branch) => branch.active || chosen.includes(branch.id));
  return (
    <MultipleChoiceField {...props} choices={offered.map(({ id, name }) => ({ value: id, label: name }))} />
  );
}
