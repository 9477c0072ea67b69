// Runs what a tap asks for: once at a time, with a busy state, and with any failure shown.

import { useRef, useState } from 'react';
import { messageOf, Problem } from '@/lib/failure';
import { toast } from '@/store/feedback.store';

export function showFailure(error: unknown) {
  if (!(error instanceof Problem)) console.warn(error);
  toast(messageOf(error), 'danger');
}

export function useAction<Args extends unknown[]>(action?: (...args: Args) => unknown) {
  const [busy, setBusy] = useState(false);
  // State changes too late to stop a second tap in the same frame.
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    try {
      const outcome = action?.(...args);
      if (!(outcome as Promise<unknown> | undefined)?.then) return;
      setBusy(true);
      await outcome;
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}
