import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useLive } from '../../context/live';
import type { Move } from '../../domain/frames/move';
import { findMentions, MENTION_TOPICS } from '../../services/mentions';
import { LiveText } from '../shared/LiveText';
import { MentionRows } from './MentionRows';

/** All that is written about a move: the player's own words, their notes elsewhere, the table's. */
export function MoveNotes({ move, onEdit }: { move: Move; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const mentions = useLive(['mentions', move.id, move.input, move.name], MENTION_TOPICS, (db) =>
    findMentions(db, [move]),
  );
  const mine = t('frames.columns.myNotes');
  return (
    <>
      <SectionHeader title={mine}>
        {!!move.myNotes && (
          <IconButton
            icon="create-outline"
            tone="muted"
            label={t('common.editNamed', { name: mine })}
            onPress={onEdit}
          />
        )}
      </SectionHeader>
      {move.myNotes ? (
        <Card>
          <LiveText
            text={move.myNotes}
            gameId={move.gameId}
            characterIds={[move.characterId, null]}
          />
        </Card>
      ) : (
        <Button kind="secondary" icon="add" label={t('movePage.addNote')} onPress={onEdit} />
      )}

      <SectionHeader title={t('movePage.mentions')} />
      {mentions?.length === 0 && (
        <Text variant="small" tone="muted">
          {t('movePage.noMentions')}
        </Text>
      )}
      {!!mentions?.length && <MentionRows mentions={mentions} />}

      {!!move.notes && (
        <>
          <SectionHeader title={t('frames.importedNotes')} />
          <Card>
            <Text>{move.notes.replace(/^\*+ /gm, '• ')}</Text>
          </Card>
        </>
      )}
    </>
  );
}
