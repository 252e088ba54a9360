// TO BUILD
export function AttentionSummary() {
  return null;
}
