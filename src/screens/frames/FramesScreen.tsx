import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCharacters } from '../../context/games';
import { useLive } from '../../context/live';
import { findCharacter, type Character } from '../../services/characters';
import type { Game } from '../../services/games';
import { useIsWide } from '../../styles/useTheme';
import { go, useParams } from '../navigate';
import { SplitScreen } from '../shared/SplitScreen';
import { WithGame } from '../shared/WithGame';
import { WithRecord } from '../shared/WithRecord';
import { CharacterFrames } from './CharacterFrames';
import { CharacterList, type CastMember } from './CharacterList';
import { importAction } from './importAction';
import { MoveSheet } from './MoveSheet';
import { useExport } from './useExport';

const LIST_WIDTH = 260;

/** The roster with each character's number of moves, the player's main first. */
function useCast(game: Game): CastMember[] | undefined {
  const roster = useCharacters(game.id);
  const counts = useLive(['moveCounts', game.id], ['moveRows'], (db) =>
    db.totalsBy('moveRows', 'characterId', { where: { gameId: game.id } }),
  );
  const main = findCharacter(roster ?? [], game.mainCharacter);
  return (
    counts &&
    roster
      ?.map((character) => ({
        ...character,
        moveCount: counts[character.id] ?? 0,
        isMain: character === main,
      }))
      .sort((a, b) => Number(b.isMain) - Number(a.isMain))
  );
}

function GameFrames({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Frames'>();
  const cast = useCast(game);
  const wide = useIsWide();
  const exportCsv = useExport();
  const [adding, setAdding] = useState(false);
  const first = cast?.find(({ moveCount }) => moveCount > 0);
  const open = id ? cast?.find((character) => character.id === id) : (first ?? cast?.[0]);

  const tableOf = (character: Character): ReactElement => (
    <CharacterFrames
      game={game}
      character={cast?.find((member) => member.id === character.sameAs) ?? character}
      cast={cast ?? []}
    />
  );
  // A character that is not on this roster is deleted, a namesake, or in another game.
  const pane = open ? (
    tableOf(open)
  ) : id ? (
    <WithRecord type="characters" id={id}>
      {tableOf}
    </WithRecord>
  ) : null;

  return (
    <SplitScreen
      title={t('sections.Frames')}
      actions={first && !wide ? [importAction(t)] : []}
      listWidth={LIST_WIDTH}
      detail={id ? pane : null}
      placeholder={pane}
    >
      <CharacterList
        game={game}
        cast={cast}
        openId={open?.id}
        onAddMove={() => setAdding(true)}
        onExport={first && (() => exportCsv(game.name, cast ?? []))}
      />
      {adding && (
        <MoveSheet
          gameId={game.id}
          onClose={() => setAdding(false)}
          onSaved={(move) => go('Frames', { id: move.characterId })}
        />
      )}
    </SplitScreen>
  );
}

export function FramesScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithGame title={t('sections.Frames')}>{(game) => <GameFrames game={game} />}</WithGame>;
}
