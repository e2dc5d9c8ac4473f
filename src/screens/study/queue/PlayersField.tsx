import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Binding } from '../../../components/Field';
import { ListField } from '../../../components/ListField';
import { useList } from '../../../context/live';
import { distinctNames } from '../../../domain/text';

const MOST_SUGGESTIONS = 10;

/** A replay's players by handle, with saved profiles a tap away, rivals first. */
export function PlayersField({
  gameId,
  ...field
}: Binding<string> & { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const where = { gameId: [gameId, null] };
  const limit = MOST_SUGGESTIONS;
  const rivals = useList('playerProfiles', { where: { ...where, isRival: true }, limit }) ?? [];
  const anyone = useList('playerProfiles', { where, limit }) ?? [];
  return (
    <ListField
      autoCorrect={false}
      label={t('queue.players')}
      suggestions={distinctNames([...rivals, ...anyone].map(({ handle }) => handle)).slice(
        0,
        limit,
      )}
      {...field}
    />
  );
}
