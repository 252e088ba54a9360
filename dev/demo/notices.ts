import type { Demo } from './demo';

// TO BUILD
export async function answerNotices(_demo: Demo): Promise<void> {}
