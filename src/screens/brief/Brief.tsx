import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { Page } from '../../components/Page';
import { TwoColumns } from '../../components/TwoColumns';
import { useCharacters, useMainCharacter } from '../../context/games';
import type { Game } from '../../services/games';
import type { Profile } from '../../services/players';
import { useIsWide } from '../../styles/useTheme';
import { FocusCard } from '../focus/FocusCard';
import { CharacterPicker } from '../frames/CharacterPicker';
import { StarredPunishes } from '../moves/StarredPunishes';
import { go } from '../navigate';
import { Scoreboard, type Fighter } from '../players/Scoreboard';
import { SetSheet } from '../players/SetSheet';
import { useMains } from '../players/usePlayers';
import { Screen } from '../shared/Screen';
import { Habits, MatchupNotes, ReplayLessons } from './BriefNotes';
import { MatchupQuiz } from './MatchupQuiz';

type Side = 'mine' | 'theirs';

interface Props {
  game: Game;
  player?: Profile;
  /** What the opponent plays. A player's first main stands in for it. */
  characterId?: string;
}

/** Everything known about one opponent, for the minute before a set. Empty parts are left out. */
export function Brief({ game, player, characterId }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const roster = useCharacters(game.id);
  const mains = useMains(game.id, player);
  const myMain = useMainCharacter(game);
  const [picked, setPicked] = useState<Partial<Record<Side, string>>>({ theirs: characterId });
  const [picking, setPicking] = useState<Side | null>(null);
  const [logging, setLogging] = useState(false);
  if (!roster) return <Screen title={t('brief.title')} />;

  const sides = {
    mine: roster.find(({ id }) => id === picked.mine) ?? myMain,
    theirs: roster.find(({ id }) => id === picked.theirs) ?? mains[0],
  };
  const pick = (side: Side, id: string): void => setPicked({ ...picked, [side]: id });
  const fighter = (side: Side): Fighter => ({
    character: sides[side]?.name,
    onPick: roster.length > 0 ? () => setPicking(side) : undefined,
  });
  const match = { gameId: game.id, player, theirId: sides.theirs?.id, myId: sides.mine?.id };
  const { theirId, myId } = match;

  const logButton = <Button label={t('brief.logThisSet')} onPress={() => setLogging(true)} />;
  const essentials = (
    <>
      <Scoreboard player={player} mine={fighter('mine')} theirs={fighter('theirs')} />
      {mains.length > 1 && (
        <ChipChoice
          options={mains.map(({ id, name }) => ({ value: id, label: name }))}
          value={theirId ?? ''}
          onChange={(id) => pick('theirs', id)}
        />
      )}
      <Habits match={match} />
      {theirId && (
        <StarredPunishes hideWhenEmpty game={game} opponentId={theirId} myCharacterId={myId} />
      )}
      {theirId && <MatchupQuiz gameId={game.id} opponentId={theirId} />}
      {wide && logButton}
    </>
  );
  const reminders = (
    <>
      {theirId && <MatchupNotes match={match} opponentId={theirId} />}
      <ReplayLessons match={match} />
      <FocusCard brief game={game} />
      {!wide && logButton}
    </>
  );

  return (
    <Screen
      title={t('brief.title')}
      actions={[{ icon: 'search', label: t('sections.Search'), onPress: () => go('Search') }]}
    >
      <Page fullWidth>
        <TwoColumns first={essentials} second={reminders} />
      </Page>
      {picking && (
        <CharacterPicker
          title={t(picking === 'mine' ? 'common.myCharacter' : 'brief.theirCharacter')}
          cast={roster}
          chosenId={sides[picking]?.id}
          onPick={({ id }) => pick(picking, id)}
          onClose={() => setPicking(null)}
        />
      )}
      {logging && (
        <SetSheet
          gameId={game.id}
          profileId={player?.id}
          character={sides.theirs?.name}
          onClose={() => setLogging(false)}
        />
      )}
    </Screen>
  );
}
