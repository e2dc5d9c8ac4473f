import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { usePaged } from '../../context/usePaged';
import type { Move } from '../../domain/frames/move';
import { findMentions, MENTION_TOPICS } from '../../services/mentions';
import { HitRow } from '../shared/HitRow';
import { LiveText } from '../shared/LiveText';

const FIRST_MENTIONS = 8;

/** All that is written about a move: the player's own words, their notes elsewhere, the table's. */
export function MoveNotes({ move, onEdit }: { move: Move; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { items: mentions, more } = usePaged(
    ['mentions', move.id, move.input, move.name],
    MENTION_TOPICS,
    (db, limit) => findMentions(db, [move], limit),
    FIRST_MENTIONS,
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
      {!!mentions?.length && (
        <RowCard>
          {mentions.map((hit) => (
            <HitRow key={hit.id} hit={hit} />
          ))}
          {more && <Button kind="plain" label={t('movePage.moreMentions')} onPress={more} />}
        </RowCard>
      )}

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
