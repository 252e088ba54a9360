// TO BUILD
export function NoteSearchTab() {
  return null;
}
