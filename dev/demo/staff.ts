import type { Demo } from './demo';

// TO BUILD
export async function addStaff(_demo: Demo): Promise<void> {}
