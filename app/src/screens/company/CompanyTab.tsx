// TO BUILD
export function CompanyTab() {
  return null;
}
