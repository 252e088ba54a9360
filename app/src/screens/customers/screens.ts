import type { ScreenTable } from '@/navigation/screenTable';
import { CustomerScreen } from './CustomerDetail';
import { CustomerFormScreen } from './CustomerFormScreen';

export interface CustomersParams {
  Customer: { customerId: string };
  /** Without `customerId`, it adds a customer. */
  CustomerForm: { customerId?: string };
}

export const customersScreens: ScreenTable<CustomersParams> = {
  Customer: { path: 'customers/:customerId', needs: 'jobs.viewAll', component: CustomerScreen },
  CustomerForm: { path: 'customer-form', needs: 'jobs.edit', component: CustomerFormScreen },
};
