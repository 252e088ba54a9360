import type { Address } from '@walkboard/domain/api/records/job';

// TO BUILD
export function AddressList(_props: { addresses: Address[] }) {
  return null;
}
