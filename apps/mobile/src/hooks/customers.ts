import type { CorrectCustomerInput, Customer } from '@mohur/contract';
import { api } from '../lib/api/client';
import { useAction, useList } from './requests';

export const useCorrectCustomer = (id: string) =>
  useAction((input: CorrectCustomerInput) => api.patch<Customer>(`/customers/${id}`, input));

export const useCustomers = (search: string, enabled = true) =>
  useList<Customer>('/customers', { params: { search }, enabled, keepsPrevious: true });
