import {
  menuLimits,
  optionChoiceFields,
  optionGroupFields,
  parsePrice,
  productFields,
  type Product,
} from '@mohur/contract';
import { useMemo } from 'react';
import { z } from 'zod';
import { formatEditableAmount } from '../lib/format';
import { useSchemaForm } from './forms';
import { useActiveBranchIds, useMembership } from './membership';

/** The contract's product, with its prices as they are typed. */
function typedProductFields(currency: string) {
  const typedPrice = z.string().transform((typed, context) => {
    const parsed = parsePrice(typed, currency);
    if ('amount' in parsed) return parsed.amount;
    context.addIssue(parsed.problem);
    return z.NEVER;
  });
  const typedDifference = z
    .string()
    .trim()
    .transform((typed) => typed || '0')
    .pipe(typedPrice);

  const choice = optionChoiceFields.extend({
    priceDifference: typedDifference.pipe(optionChoiceFields.shape.priceDifference),
  });
  const group = optionGroupFields.extend({ choices: z.array(choice).min(1).max(menuLimits.choices) });
  return productFields.extend({
    price: typedPrice.pipe(productFields.shape.price),
    optionGroups: z.array(group).max(menuLimits.optionGroups),
  });
}

function asTyped({ id, currency, soldOutBranchIds, ...fields }: Product) {
  return {
    ...fields,
    price: formatEditableAmount(fields.price, currency),
    optionGroups: fields.optionGroups.map((group) => ({
      ...group,
      choices: group.choices.map((choice) => ({
        ...choice,
        priceDifference: choice.priceDifference ? formatEditableAmount(choice.priceDifference, currency) : '',
      })),
    })),
  };
}

const blankProduct = {
  name: {},
  description: {},
  price: '',
  imageUrl: null,
  available: true,
  optionGroups: [],
};

export function useProductForm(product: Product | undefined, categoryId = '') {
  const { currency } = useMembership().business;
  const branchIds = useActiveBranchIds();
  const schema = useMemo(() => typedProductFields(currency), [currency]);
  return useSchemaForm(schema, product ? asTyped(product) : { ...blankProduct, categoryId, branchIds });
}

export type ProductFormState = ReturnType<typeof useProductForm>;
