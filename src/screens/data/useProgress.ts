import { useRef, useState } from 'react';
import { DOUBLE_TAP_MS } from '../../config/timing';
import { showError } from '../../context/toasts';
import type { OnProgress } from '../../services/database/rows';

type Job = (onProgress: OnProgress) => Promise<void>;

/** Runs one long job at a time. `share` goes from 0 to 1 while it runs, and is null otherwise. */
export function useProgress(onError: (error: unknown) => void = showError): {
  share: number | null;
  run: (job: Job) => void;
} {
  const [share, setShare] = useState<number | null>(null);
  const freeAt = useRef(0);
  const run = (job: Job): void => {
    const start = performance.now();
    if (start < freeAt.current) return;
    freeAt.current = Infinity;
    setShare(0);
    void job((done, total) => setShare(done / total))
      .catch(onError)
      .finally(() => {
        freeAt.current = start + DOUBLE_TAP_MS;
        setShare(null);
      });
  };
  return { share, run };
}
