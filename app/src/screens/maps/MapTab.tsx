// TO BUILD
export function MapTab() {
  return null;
}
