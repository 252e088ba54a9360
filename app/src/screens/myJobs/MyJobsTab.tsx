// TO BUILD
export function MyJobsTab() {
  return null;
}
