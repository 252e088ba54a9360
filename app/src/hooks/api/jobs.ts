import { useReply } from './core';

export const useJob = (id: string) => useReply('getJob', { params: { id } });
