import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tagLabel } from '../../../domain/quickTags';
import { asNameAndDescription } from '../../../domain/replays/noteText';
import type { ReplayNote } from '../../../services/replays';
import type { Replay } from '../../../services/studyQueue';
import { FocusSheet } from '../../focus/FocusSheet';
import { MatchupNoteSheet } from '../../matchups/MatchupNoteSheet';
import { TechSheet } from '../../tech/TechSheet';
import { DrillSheet } from '../../training/drills/DrillSheet';
import { CardSheet } from '../../training/quizzes/CardSheet';

/** Another record, to be made from a note. */
export interface Offshoot {
  kind: 'matchupNote' | 'tech' | 'drill' | 'card' | 'focus';
  note: ReplayNote;
}

interface Props extends Offshoot {
  replay: Replay;
  onClose: () => void;
}

/** That record's own form, filled in from the note and linked back to its second. */
export function OffshootSheet({ kind, note, replay, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const tags = note.tags.map((tag) => tagLabel(tag, t));
  const text = note.body || tags.join(', ');
  const mine = replay.myCharacterId ?? undefined;
  const shared = {
    gameId: replay.gameId,
    origin: { replayId: replay.id, timeSec: note.timeSec },
    onClose,
  };
  switch (kind) {
    case 'matchupNote':
      return (
        <MatchupNoteSheet
          {...shared}
          myCharacterId={mine}
          opponentId={replay.opponentCharacterId}
          prefill={{ body: text, tags }}
        />
      );
    case 'tech':
      return (
        <TechSheet
          {...shared}
          characterId={mine}
          prefill={{ ...asNameAndDescription(text), tags }}
        />
      );
    case 'drill':
      return <DrillSheet {...shared} prefill={asNameAndDescription(text)} />;
    case 'card':
      return <CardSheet {...shared} prefill={{ question: text }} />;
    case 'focus':
      return <FocusSheet {...shared} prefill={{ text }} />;
  }
}
