// Loads a page or a PDF to read. A PDF becomes a file on this device for as long as it is shown.

import { useEffect, useEffectEvent, useState } from 'react';
import { scratchFile } from '@/services/scratch-files.service';
import { useConnection } from '@/store/connection.store';
import type { Read } from './useRead';

type Contents = { markdown: string } | { uri: string };
type Loader = (onProgress: (share: number) => void) => Promise<ArrayBuffer | string>;

/** Loads once, so give each file or version a component of its own. */
export function useContents(loader: Loader): Read<Contents> & { progress?: number } {
  const [{ data, error }, setOutcome] = useState<{ data?: Contents; error?: Error }>({});
  const [progress, setProgress] = useState<number>();
  const [attempt, setAttempt] = useState(0);
  const load = useEffectEvent(() => loader(setProgress));

  useEffect(() => {
    const opening = load().then(async contents =>
      typeof contents === 'string'
        ? { markdown: contents }
        : await scratchFile('shown.pdf', contents)
    );
    let wanted = true;
    opening.then(
      opened => wanted && setOutcome({ data: opened }),
      failure => wanted && setOutcome({ error: failure })
    );
    return () => {
      wanted = false;
      opening.then(
        opened => 'discard' in opened && opened.discard(),
        () => {}
      );
    };
  }, [attempt]);

  useEffect(
    () =>
      error && useConnection.subscribe(({ offline }) => offline || setAttempt(count => count + 1)),
    [error]
  );

  async function refetch() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { data, error: error ?? null, refetch, progress: data || error ? undefined : progress };
}
