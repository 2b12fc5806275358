import { randomUUID } from 'node:crypto';
import { lowestPrice, type OptionGroup, type OptionGroupFields } from '@mohur/contract';
import { fieldRefusal, invalidField } from '../../support/refusal';

/** Checks a product's options against its price, and gives each new group and choice an id. */
export function settleOptions(price: number, optionGroups: OptionGroupFields[]): OptionGroup[] {
  if (lowestPrice({ price, optionGroups }) < 0) throw fieldRefusal('price', 'price_below_zero');

  const groups = optionGroups.map((group) => ({
    ...group,
    id: group.id ?? randomUUID(),
    choices: group.choices.map((choice) => ({ ...choice, id: choice.id ?? randomUUID() })),
  }));
  const ids = groups.flatMap((group) => [group, ...group.choices]).map(({ id }) => id);
  if (new Set(ids).size < ids.length) throw invalidField('optionGroups');
  return groups;
}
