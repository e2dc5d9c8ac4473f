import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useActiveGame } from '../../context/games';
import type { Game } from '../../services/games';
import { GameSheet } from '../games/GameSheet';
import { Screen } from './Screen';

export function FirstGamePrompt(): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <EmptyState
        icon="game-controller-outline"
        message={t('games.empty')}
        action={{ label: t('games.addFirst'), icon: 'add', onPress: () => setAdding(true) }}
      />
      {adding && <GameSheet onClose={() => setAdding(false)} />}
    </>
  );
}

interface Props {
  title: string;
  children: (game: Game) => ReactNode;
}

/** Shows a screen for the active game, afresh for each, or asks for a first game. */
export function WithGame({ title, children }: Props): ReactElement {
  const game = useActiveGame();
  if (game) return <Fragment key={game.id}>{children(game)}</Fragment>;
  return <Screen title={title}>{game === null && <FirstGamePrompt />}</Screen>;
}
