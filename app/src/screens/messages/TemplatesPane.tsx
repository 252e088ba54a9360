// TO BUILD
export function TemplatesPane() {
  return null;
}
