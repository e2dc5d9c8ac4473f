import { useEffect, useEffectEvent } from 'react';
import { usePlayer, type PlayerState, type Session } from '../../../context/player';
import { useStore } from '../../../context/workspace';
import { keepProgress, type Progress } from '../../../services/replays';

/** At most this much is lost when the app is killed mid-play. */
const SAVE_EVERY_SEC = 5;

/** Stores a session's position and status as it plays, and when it ends. Opening stores nothing. */
export function useKeptProgress(session: Session, setStartsAt = 0): void {
  const store = useStore();
  const progressOf = useEffectEvent(
    ({ time, playing, ended }: PlayerState, before: Progress): Progress => {
      const begun = before.reached ?? (playing ? 'watching' : undefined);
      const reached = begun && ended ? 'done' : begun;
      return { positionSec: ended ? setStartsAt : Math.floor(time), reached };
    },
  );
  useEffect(() => {
    let latest: Progress = { positionSec: Math.floor(session.startSec) };
    let saved = latest;
    const saveIfMoved = (seconds: number): void => {
      const moved = Math.abs(Number(latest.positionSec) - Number(saved.positionSec));
      if (moved < seconds && latest.reached === saved.reached) return;
      // A status is stored once, so that one set by hand afterwards stands.
      const news = latest.reached === saved.reached ? { positionSec: latest.positionSec } : latest;
      saved = latest;
      // A lost position is not worth interrupting the video for.
      store.write((tx) => keepProgress(tx, session.replayId, news)).catch(() => undefined);
    };
    const unsubscribe = usePlayer.subscribe((player, before) => {
      if (player.session !== session) return;
      latest = progressOf(player, latest);
      saveIfMoved(player.playing && player.stage === before.stage ? SAVE_EVERY_SEC : 1);
    });
    return () => {
      unsubscribe();
      saveIfMoved(1);
    };
  }, [store, session]);
}
