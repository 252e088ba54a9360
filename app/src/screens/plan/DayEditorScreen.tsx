// TO BUILD
export function DayEditorScreen(_props: { jobId: string; dayId?: string }) {
  return null;
}
