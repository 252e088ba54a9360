// TO BUILD
export function UnreadNotesChip(_props: { jobId: string }) {
  return null;
}
