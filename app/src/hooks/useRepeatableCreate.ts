import { useRef } from 'react';
import { isRefusal } from '@/api/ApiError';

/**
 * A create that got no reply may still have arrived, and sent again it changes nothing. So after such a try,
 * what the form holds by now follows as an edit.
 */
export function useRepeatableCreate() {
  const mayHaveArrived = useRef(false);
  return async <Stored>(create: Promise<Stored>, edit: (stored: Stored) => Promise<unknown>) => {
    const stored = await create.catch((error: unknown) => {
      if (!isRefusal(error)) mayHaveArrived.current = true;
      throw error;
    });
    if (mayHaveArrived.current) await edit(stored);
    return stored;
  };
}
