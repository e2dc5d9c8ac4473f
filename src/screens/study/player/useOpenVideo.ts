import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { usePlayer } from '../../../context/player';
import { loadVideo, seek } from '../../../context/playerActions';
import { readTimecode } from '../../../domain/timecode';
import type { Replay } from '../../../services/studyQueue';
import { useParams } from '../../navigate';

/** Makes a replay the open one while its screen is in front, at the second in its address if any. */
export function useOpenVideo({ id, source, uri, lastPositionSec }: Replay): void {
  const focused = useIsFocused();
  const { t = '' } = useParams<'Replay'>();
  const visited = useRef('');
  const open = useEffectEvent(() => {
    // Coming back to the screen must not jump to its second again.
    const second = visited.current === t ? null : readTimecode(String(t));
    visited.current = t;
    const { session } = usePlayer.getState();
    if (session?.replayId !== id || session.uri !== uri) {
      loadVideo({ replayId: id, source, uri, startSec: second ?? lastPositionSec });
    } else if (second !== null) {
      seek(second);
    }
  });
  useLayoutEffect(() => {
    if (focused) open();
  }, [focused, id, uri, t]);
}
