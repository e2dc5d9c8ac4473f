import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useList, useLive } from '../../context/live';
import type { Move } from '../../domain/frames/move';
import type { Game } from '../../services/games';
import { listStarredPunishes, servesCharacter, STAR_TOPICS } from '../../services/punishStars';
import { CharacterChips, CharacterPicker } from '../frames/CharacterPicker';
import { PunishList } from './PunishList';
import { usePunisher } from './usePunisher';

interface Props {
  game: Game;
  move: Move;
  onEdit: () => void;
}

/** The punishes part of a move's page: whose answers to show, then the answers. */
export function Punishes({ game, move, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { roster, character, choose } = usePunisher(game);
  const mine = useList(
    'moveRows',
    { where: { characterId: character?.id } },
    { enabled: !!character },
  );
  const where = { moveId: move.id };
  const stars = useLive(['stars', where], STAR_TOPICS, (db) => listStarredPunishes(db, where));

  return (
    <>
      <SectionHeader title={t('punishes.title')}>
        {character && (
          <Chip
            icon="swap-horizontal"
            label={character.name}
            aria-label={t('punishes.switch', { character: character.name })}
            onPress={() => setChoosing(true)}
          />
        )}
      </SectionHeader>
      {roster && !character && (
        <>
          <Text tone="muted">{t('punishes.whoDoYouPlay')}</Text>
          <CharacterChips cast={roster} onPick={choose} />
        </>
      )}
      {character && mine && stars && (
        <PunishList
          key={character.id}
          game={game}
          move={move}
          character={character}
          mine={mine}
          stars={stars.filter((star) => servesCharacter(star, character.id))}
          onEdit={onEdit}
        />
      )}
      {roster && choosing && (
        <CharacterPicker
          title={t('punishes.whoDoYouPlay')}
          cast={roster}
          chosenId={character?.id}
          onPick={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
