// TO BUILD
export function CalendarTab() {
  return null;
}
