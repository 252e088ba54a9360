// TO BUILD
export function CrewJob(_props: { jobId: string }) {
  return null;
}
