import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Inline } from '../../components/Layout';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useWrite } from '../../context/actions';
import { useMainCharacter } from '../../context/games';
import { useFormat } from '../../context/useFormat';
import { usePaged } from '../../context/usePaged';
import { outcomeOf, scoreText, type RivalSet } from '../../domain/sets';
import type { Game } from '../../services/games';
import type { Profile } from '../../services/players';
import { space } from '../../styles/theme';
import { go } from '../navigate';
import { LiveText } from '../shared/LiveText';
import { Screen } from '../shared/Screen';
import { useEditing } from '../shared/useEditing';
import { PlayerReplays } from './PlayerReplays';
import { ProfileSheet } from './ProfileSheet';
import { ResultButtons } from './ResultButtons';
import { Scoreboard } from './Scoreboard';
import { OUTCOME_TONES } from './SetBadge';
import { SetSheet } from './SetSheet';
import { useMains } from './usePlayers';

const OUTCOME_ICONS = { win: 'arrow-up', loss: 'arrow-down', tie: 'remove' } as const;

function SetRow({ set, onPress }: { set: RivalSet; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outcome = outcomeOf(set);
  return (
    <Row
      icon={OUTCOME_ICONS[outcome]}
      tone={OUTCOME_TONES[outcome]}
      title={t(`rivalry.outcomes.${outcome}`)}
      subtitle={format.day(set.date)}
      trailing={!set.quick && <Text variant="mono">{scoreText(set)}</Text>}
      onPress={onPress}
    />
  );
}

/** One player: the scoreboard, what is known of them, and every set. */
export function PlayerScreen({ game, player }: { game: Game; player: Profile }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const [firstId, ...otherIds] = useMains(game.id, player).map(({ id }) => id);
  const myMain = useMainCharacter(game);
  const [editing, setEditing] = useState(false);
  const { id: profileId, isRival } = player;
  const history = usePaged(['sets', profileId], ['rivalSets'], (db, limit) =>
    db.list('rivalSets', { where: { profileId }, descending: true, limit }),
  );
  const sets = isRival ? history.items : [];
  const logging = useEditing(sets);
  const edit = (): void => setEditing(true);
  const makeRival = (): void =>
    write((tx) => tx.update('playerProfiles', profileId, { isRival: true }));

  const header = (
    <>
      <Scoreboard
        player={player}
        mine={{ character: myMain?.name }}
        theirs={{ character: player.mains.join(', ') }}
      >
        {isRival && <ResultButtons profileId={profileId} />}
      </Scoreboard>
      <Inline wrap gap={space.gap}>
        {isRival ? (
          <Button grow icon="add" label={t('rivalry.logSet')} onPress={logging.add} />
        ) : (
          <Button grow icon="trophy-outline" label={t('players.makeRival')} onPress={makeRival} />
        )}
        <Button
          grow
          kind="secondary"
          icon="clipboard-outline"
          label={t('brief.title')}
          onPress={() => go('Brief', { profileId })}
        />
      </Inline>
      {player.notes.trim() ? (
        <>
          <SectionHeader title={t('players.notes')} />
          <Card>
            <LiveText
              text={player.notes}
              gameId={game.id}
              characterIds={[firstId, null, ...otherIds]}
            />
          </Card>
        </>
      ) : (
        <RowCard>
          <Row icon="create-outline" tone="orange" title={t('players.addNotes')} onPress={edit} />
        </RowCard>
      )}
      <PlayerReplays gameId={game.id} player={player} />
      {!!sets?.length && <SectionHeader title={t('rivalry.history')} />}
    </>
  );

  return (
    <Screen
      title={player.handle}
      actions={[{ icon: 'create-outline', label: t('players.edit'), onPress: edit }]}
    >
      <CardList
        header={header}
        items={sets}
        initialNumToRender={6}
        onEndReached={history.more}
        renderRow={(set) => <SetRow set={set} onPress={() => logging.edit(set)} />}
      />
      {editing && (
        <ProfileSheet gameId={game.id} profile={player} onClose={() => setEditing(false)} />
      )}
      {logging.open && (
        <SetSheet
          gameId={game.id}
          profileId={profileId}
          set={logging.item}
          onClose={logging.close}
        />
      )}
    </Screen>
  );
}
