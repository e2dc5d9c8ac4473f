import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipChoice } from '../../components/Chip';
import { setActiveGame, useGames } from '../../context/games';
import { GameSheet } from '../games/GameSheet';

export function GameChips({ activeId }: { activeId: string }): ReactElement {
  const { t } = useTranslation();
  const games = useGames() ?? [];
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ChipChoice
        options={games.map(({ id, name }) => ({ value: id, label: name }))}
        value={activeId}
        onChange={setActiveGame}
      >
        <Chip icon="add" aria-label={t('games.add')} onPress={() => setAdding(true)} />
      </ChipChoice>
      {adding && <GameSheet onClose={() => setAdding(false)} />}
    </>
  );
}
