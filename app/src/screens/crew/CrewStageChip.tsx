// TO BUILD
export function CrewStageChip(_props: { jobId: string; userIds: string[] }) {
  return null;
}
