import { create } from 'zustand';
import { useWrite } from '../../../context/actions';
import { dayOf } from '../../../domain/days';
import type { Reps } from '../../../domain/drills';
import { tapFeedback } from '../../../platform/haptics';
import { countReps, takeBack, type Drill, type Tap } from '../../../services/drills';

/** Each drill's taps since launch, wherever they were made. */
const useTaps = create<Record<string, Tap[]>>(() => ({}));

interface RepCounter {
  count: (reps: number, successes?: Reps['successes']) => void;
  /** Takes back the last tap. Undefined when there is none. */
  undo?: () => void;
}

export function useRepCounter(drill: Drill): RepCounter {
  const write = useWrite();
  const { id } = drill;
  const last = useTaps((taps) => taps[id]?.at(-1));
  const change = (edit: (taps: Tap[]) => Tap[]): void =>
    useTaps.setState((taps) => ({ [id]: edit(taps[id] ?? []) }));
  return {
    count: (reps, successes = null) => {
      tapFeedback();
      write((tx) => countReps(tx, drill, dayOf(Date.now()), { reps, successes }), {
        onDone: (tap) => change((taps) => [...taps, tap]),
      });
    },
    undo:
      last &&
      (() => {
        change((taps) => taps.slice(0, -1));
        write((tx) => takeBack(tx, last));
      }),
  };
}
