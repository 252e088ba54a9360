import type { Task } from '../background/task';

// TO BUILD
export const companyTasks: Task<never>[] = [];
