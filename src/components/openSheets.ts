import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** Long enough for iOS to take down a dialog that has no animation. */
const DISMISSAL_MS = 50;

/** The open sheets, oldest first. */
const useOpen = create<{ ids: string[] }>(() => ({ ids: [] }));

export const useAnySheetOpen = (): boolean => useOpen(({ ids }) => ids.length > 0);

/**
 * Counts a sheet as open, and says whether it may show yet. iOS drops a dialog that is presented
 * while another is up or on its way out, so there each waits its turn.
 */
export function useSheetTurn(): boolean {
  const id = useId();
  const queues = Platform.OS === 'ios';
  useEffect(() => {
    useOpen.setState(({ ids }) => ({ ids: [...ids, id] }));
    const leave = (): void =>
      useOpen.setState(({ ids }) => ({ ids: ids.filter((_, at) => at !== ids.indexOf(id)) }));
    return queues ? () => void setTimeout(leave, DISMISSAL_MS) : leave;
  }, [id, queues]);
  return useOpen(({ ids }) => !queues || ids[0] === id);
}
