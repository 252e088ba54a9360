// TO BUILD
export function DevicesCard(_props: { userId: string }) {
  return null;
}
