// TO BUILD
export function AttentionTab() {
  return null;
}
