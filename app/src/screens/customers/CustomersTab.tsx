// TO BUILD
export function CustomersTab() {
  return null;
}
