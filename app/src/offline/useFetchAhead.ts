/** Keeps a crew member's jobs for today and tomorrow on the device, without their being opened. */
// TO BUILD
export function useFetchAhead(): void {}
