import type { Demo } from './demo';

// TO BUILD
export async function addPlans(_demo: Demo): Promise<void> {}
