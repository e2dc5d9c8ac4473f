import { skip, stepFrames, stepRate, toggleLoop, togglePlay } from '../../../context/playerActions';
import { SKIP_SEC } from '../../../domain/replays/playback';
import { useShortcuts } from '../../../platform/useShortcuts';

export function usePlayerKeys(enabled: boolean, minimize: () => void): void {
  useShortcuts(
    {
      Space: togglePlay,
      ArrowLeft: () => skip(-SKIP_SEC),
      ArrowRight: () => skip(SKIP_SEC),
      ',': () => stepFrames(-1),
      '.': () => stepFrames(1),
      'Shift+Comma': () => stepRate(-1),
      'Shift+Period': () => stepRate(1),
      l: toggleLoop,
      m: minimize,
    },
    enabled,
  );
}
