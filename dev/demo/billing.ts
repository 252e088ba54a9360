import type { Demo } from './demo';

// TO BUILD
export async function addBilling(_demo: Demo): Promise<void> {}
