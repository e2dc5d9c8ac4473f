import { t } from 'i18next';
import { useCallback, useRef } from 'react';
import { DOUBLE_TAP_MS } from '../config/timing';
import type { RecordType } from '../domain/records';
import type { Transaction } from '../services/database/transaction';
import { offerUndo, showError } from './toasts';
import { useStore } from './workspace';

interface WriteOptions<Result> {
  /** Names the action, so that a double tap runs it once. Leave out where every tap counts. */
  once?: string;
  onDone?: (result: Result) => void;
}

type Write = <Result>(
  work: (tx: Transaction) => Promise<Result>,
  options?: WriteOptions<Result>,
) => void;

/** Runs a one-tap change. A failure is shown as a toast. */
export function useWrite(): Write {
  const store = useStore();
  const freeAt = useRef(new Map<string | undefined, number>());
  return useCallback<Write>(
    (work, { once, onDone } = {}) => {
      const start = performance.now();
      if (start < (freeAt.current.get(once) ?? 0)) return;
      const written = store.write(work).then(onDone, showError);
      if (!once) return;
      freeAt.current.set(once, Infinity);
      void written.finally(() => freeAt.current.set(once, start + DOUBLE_TAP_MS));
    },
    [store],
  );
}

/** The one way to delete a record: at once, with Undo in the toast. */
export function useDelete(): (type: RecordType, id: string, onDone?: () => void) => void {
  const write = useWrite();
  return useCallback(
    (type, id, onDone) => {
      const undo = (): void => write((tx) => tx.restore(type, id));
      write((tx) => tx.remove(type, id), {
        once: id,
        onDone: () => {
          offerUndo(t('common.deleted', { kind: t(`kinds.${type}`) }), undo);
          onDone?.();
        },
      });
    },
    [write],
  );
}
