// TO BUILD
export function UnansweredChip(_props: { jobId: string; userId: string }) {
  return null;
}
