// TO BUILD
export function JobsTab() {
  return null;
}
