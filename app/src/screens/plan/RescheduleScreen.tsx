// TO BUILD
export function RescheduleScreen(_props: { jobId: string }) {
  return null;
}
