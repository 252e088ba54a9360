// TO BUILD
export function MoneyTiles() {
  return null;
}
