import { EMBED_MIN_SIZE } from '../../../domain/replays/youTubeEmbed';
import { space } from '../../../styles/theme';

/** The timeline alone, and with the buttons and the line of keys under it. */
const TIMELINE_HEIGHT = 54;
const CONTROLS_HEIGHT = 170;
/** The controls, the note buttons and two notes. */
const PINNED_HEIGHT = 400;

interface DeskLayout {
  /** The notes sit beside the video, in a column this wide. Null puts them under it. */
  notesWidth: number | null;
  videoHeight: number;
  /** Whether there is room to keep the controls in view. Otherwise they scroll with the notes. */
  roomy: boolean;
}

/** How Replay Study shares the room under its header. */
export function deskLayout(width: number, height: number, fontScale: number): DeskLayout {
  const fit = (videoWidth: number, most: number): number =>
    Math.max(EMBED_MIN_SIZE, Math.round(Math.min((videoWidth * 9) / 16, most)));
  if (width < 600 || width < height * 0.9) {
    const videoHeight = fit(width, height * 0.45);
    return {
      notesWidth: null,
      videoHeight,
      roomy: height - videoHeight >= PINNED_HEIGHT * fontScale,
    };
  }
  const notesWidth = Math.min(460, Math.max(360, width * 0.36));
  const roomy = height >= EMBED_MIN_SIZE + CONTROLS_HEIGHT * fontScale;
  const free = height - space.sm - (roomy ? CONTROLS_HEIGHT : TIMELINE_HEIGHT);
  return { notesWidth, videoHeight: fit(width - notesWidth - space.lg, free), roomy };
}
