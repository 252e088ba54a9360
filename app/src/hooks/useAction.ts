import { useRef, useState } from 'react';
import { showFailure } from '@/components/Toast';

/** Runs a handler that may be asynchronous: one run at a time, `busy` while it lasts, and a toast if it fails. */
export function useAction(handler: () => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run() {
    if (running.current) return;
    const result = handler();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.catch(showFailure).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { run, busy };
}
