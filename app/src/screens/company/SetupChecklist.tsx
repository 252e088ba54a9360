// TO BUILD
export function SetupChecklist() {
  return null;
}
