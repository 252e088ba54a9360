// TO BUILD
export function TodayTab() {
  return null;
}
