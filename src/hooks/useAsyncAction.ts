import { useState } from 'react';

/**
 * Tracks an action that resolves to its outcome and never rejects. `status` is null before the
 * first run.
 */
export function useAsyncAction<Outcome extends string>(action: () => Promise<Outcome>) {
  const [status, setStatus] = useState<Outcome | 'pending' | null>(null);

  function runAction(): void {
    setStatus('pending');
    void action().then(setStatus);
  }

  return { status, runAction };
}
