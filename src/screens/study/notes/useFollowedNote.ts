import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';
import { usePlayer } from '../../../context/player';
import { currentNoteIndex } from '../../../domain/replays/playback';
import type { ReplayNote } from '../../../services/replays';

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 80 };
const RETRY_MS = 100;

type Following = Partial<Omit<FlatListProps<ReplayNote>, 'data' | 'renderItem'>> & {
  ref: RefObject<FlatList<ReplayNote> | null>;
};

/**
 * Props that make a list keep the current note in view. While the video simply plays on, it leaves
 * alone a player who has scrolled away to read.
 */
export function useFollowedNote(times: readonly number[], enabled: boolean): Following {
  const ref = useRef<FlatList<ReplayNote>>(null);
  const inView = useRef<(number | null)[]>([]);
  const current = useRef(-1);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  const show = useCallback(() => {
    const index = current.current;
    if (index < 0 || inView.current.includes(index)) return;
    ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, []);

  useEffect(() => {
    if (!enabled) return undefined;
    const follow = (time: number, jumped: boolean): void => {
      const before = current.current;
      current.current = currentNoteIndex(times, time);
      if (current.current !== before && (jumped || inView.current.includes(before))) show();
    };
    follow(usePlayer.getState().time, current.current < 0);
    const unsubscribe = usePlayer.subscribe(({ time }, before) =>
      follow(time, Math.abs(time - before.time) > 1),
    );
    return () => {
      unsubscribe();
      clearTimeout(retry.current);
    };
  }, [times, enabled, show]);

  return {
    ref,
    viewabilityConfig: MOSTLY_IN_VIEW,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
      inView.current = viewableItems.map(({ index }) => index);
    }, []),
    // A row far down has not been measured yet: get nearer, and ask again.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      clearTimeout(retry.current);
      retry.current = setTimeout(show, RETRY_MS);
    },
  };
}
