import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { useWrite } from '../../../context/actions';
import { usePlayer } from '../../../context/player';
import { offerUndo } from '../../../context/toasts';
import { quickTagsOf, tagLabel } from '../../../domain/quickTags';
import { formatTimecode } from '../../../domain/timecode';
import { useShortcuts } from '../../../platform/useShortcuts';
import type { Game } from '../../../services/games';
import { saveReplayNote } from '../../../services/replays';
import type { Replay } from '../../../services/studyQueue';
import { useHasPicture } from '../player/useHasPicture';
import type { NoteStart } from './NoteEditor';

interface Props {
  game: Game;
  replay: Replay;
  keys: boolean;
  onWrite: (start: NoteStart) => void;
}

/** "Add note" and the one-tap tags. Both stamp the second at which they are tapped. */
export function NoteButtons({ game, replay, keys, onWrite }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const hasPicture = useHasPicture(replay);
  const timeSec = usePlayer((player) => Math.floor(player.time));
  const time = formatTimecode(timeSec);
  const tags = quickTagsOf(game);

  const addNote = (): void => onWrite({ timeSec, body: '', tags: [] });
  const stamp = (tag: string): void => {
    const note = { gameId: game.id, replayId: replay.id, timeSec, body: '', tags: [tag] };
    if (!hasPicture) return onWrite(note);
    write((tx) => saveReplayNote(tx, undefined, note), {
      once: tag,
      onDone: ({ id }) =>
        offerUndo(t('replay.tagged', { tag: tagLabel(tag, t), time }), () =>
          write((tx) => tx.remove('replayNotes', id)),
        ),
    });
  };
  const tagKeys = tags.slice(0, 9).map((tag, at) => [at + 1, () => stamp(tag)] as const);
  useShortcuts({ n: addNote, ...Object.fromEntries(tagKeys) }, keys);

  return (
    <>
      <Button
        icon="add"
        label={hasPicture ? t('replay.addNoteAt', { time }) : t('replay.addNote')}
        onPress={addNote}
      />
      <ChipRow>
        {tags.map((tag) => (
          <Chip key={tag} label={tagLabel(tag, t)} onPress={() => stamp(tag)} />
        ))}
      </ChipRow>
    </>
  );
}
