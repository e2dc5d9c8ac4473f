import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { usePaged } from '../../context/usePaged';
import type { Profile } from '../../services/players';
import { replaysAbout } from '../../services/scouting';
import { go } from '../navigate';
import { ShowMore } from './ShowMore';

const FIRST_PAGE = 2;

/** The replays that name a player. */
export function PlayerReplays({
  gameId,
  player,
}: {
  gameId: string;
  player: Profile;
}): ReactElement | null {
  const { t } = useTranslation();
  const { items, more } = usePaged(
    ['playerReplays', gameId, player.id, player.handle],
    ['replays'],
    async (db, limit) => (await replaysAbout(db, gameId, { player })).slice(0, limit),
    FIRST_PAGE,
  );
  if (!items?.length) return null;
  return (
    <>
      <SectionHeader title={t('players.replays')} />
      <RowCard>
        {items.map(({ id, title }) => (
          <Row
            key={id}
            icon="film-outline"
            tone="purple"
            title={title}
            onPress={() => go('Replay', { id })}
          />
        ))}
        {more && <ShowMore onPress={more} />}
      </RowCard>
    </>
  );
}
