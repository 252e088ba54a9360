import type { Demo } from './demo';

// TO BUILD
export async function addNotes(_demo: Demo): Promise<void> {}
