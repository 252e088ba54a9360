import type { Chore } from '../background/task';

// TO BUILD
export const mediaChores: Chore[] = [];
