import type { CorrectCustomerInput, Customer } from '@mohur/contract';
import { api } from '../lib/api/client';
import { useAction } from './requests';

export const useCorrectCustomer = (id: string) =>
  useAction((input: CorrectCustomerInput) => api.patch<Customer>(`/customers/${id}`, input));
