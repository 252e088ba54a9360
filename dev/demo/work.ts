import type { Demo } from './demo';

// TO BUILD
export async function addWork(_demo: Demo): Promise<void> {}
