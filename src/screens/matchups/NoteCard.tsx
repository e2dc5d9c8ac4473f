import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import type { MatchupNote } from '../../services/matchups';
import { space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { Byline } from '../shared/Byline';
import { LiveText } from '../shared/LiveText';
import { OriginLink } from '../shared/OriginLink';

interface Props {
  note: MatchupNote;
  /** The note that the screen was opened at. */
  marked: boolean;
  onEdit: () => void;
}

/** Every save reads the list anew, but only the note that changed is drawn again. */
const NoteWords = memo(
  function NoteWords({ note }: { note: MatchupNote }): ReactElement {
    return (
      <Column grow gap={space.sm}>
        <LiveText
          text={note.body}
          gameId={note.gameId}
          characterIds={[note.opponentCharacterId, note.myCharacterId]}
        />
        <Byline gameId={note.gameId} characterId={note.myCharacterId} tags={note.tags} />
        <OriginLink origin={note.origin} />
      </Column>
    );
  },
  (before, after) => replaceEqualDeep(before.note, after.note) === before.note,
);

export function NoteCard({ note, marked, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="article" style={[styles.card, marked && styles.marked]}>
      <NoteWords note={note} />
      <IconButton
        icon="create-outline"
        tone="muted"
        label={t('matchups.editNote')}
        style={styles.edit}
        onPress={onEdit}
      />
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  marked: { boxShadow: `0 0 0 2px ${theme.accent}` },
  edit: { marginVertical: -space.gap, marginRight: -space.gap },
}));
