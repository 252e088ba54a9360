import type { Demo } from './demo';

// TO BUILD
export async function addMessages(_demo: Demo): Promise<void> {}
