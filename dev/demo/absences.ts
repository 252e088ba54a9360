import type { Demo } from './demo';

// TO BUILD
export async function addAbsences(_demo: Demo): Promise<void> {}
