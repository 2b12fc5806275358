import {
  createGroupInput,
  type CreateGroupInput,
  type Customer,
  type Group,
  type GroupRule,
} from '@mohur/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const groupKinds = ['rule', 'picked'] as const;

/** Holds both kinds, so that trying the other one loses nothing. */
interface GroupValues {
  name: string;
  kind: (typeof groupKinds)[number];
  rule: GroupRule;
  customers: Customer[];
}

export type GroupFormState = UseFormReturn<GroupValues, unknown, CreateGroupInput>;

export function valuesOf(group?: Group): GroupValues {
  return {
    name: group?.name ?? '',
    kind: group?.customerIds ? 'picked' : 'rule',
    rule: { branchId: null, minStamps: null, inactiveDays: null, ...group?.rule },
    customers: group?.customerIds ? group.members.customers : [],
  };
}

function toInput({ name, kind, rule, customers }: GroupValues): CreateGroupInput {
  return kind === 'rule' ? { name, rule } : { name, customerIds: customers.map((customer) => customer.id) };
}

export const groupFormSchema = z.custom<GroupValues>().transform(toInput).pipe(createGroupInput);
