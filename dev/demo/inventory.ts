import type { Demo } from './demo';

// TO BUILD
export async function addInventory(_demo: Demo): Promise<void> {}
