import type { Demo } from './demo';

// TO BUILD
export async function addJobs(_demo: Demo): Promise<void> {}
