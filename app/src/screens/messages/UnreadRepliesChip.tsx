// TO BUILD
export function UnreadRepliesChip(_props: { jobId: string }) {
  return null;
}
