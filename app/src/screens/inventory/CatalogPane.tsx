// TO BUILD
export function CatalogPane() {
  return null;
}
