import type { Task } from '../background/task';

// TO BUILD
export const noticeTasks: Task<never>[] = [];
