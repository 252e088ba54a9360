import { usePages, useReply, useWrite } from './core';

export const useCustomers = (q?: string) =>
  usePages('listCustomers', { query: { q } }, { keepPrevious: true });
export const useCustomer = (id: string) => useReply('getCustomer', { params: { id } });
export const useCreateCustomer = () => useWrite('createCustomer');
export const useUpdateCustomer = () => useWrite('updateCustomer');

/** Those who have this phone or this email. */
export const useCustomersWith = (phone?: string, email?: string) =>
  useReply('listCustomers', { query: { phone, email } }, { enabled: Boolean(phone ?? email) });
