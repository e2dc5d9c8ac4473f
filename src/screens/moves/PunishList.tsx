import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Move } from '../../domain/frames/move';
import { safetyOf } from '../../domain/frames/safety';
import { findPunishes } from '../../domain/punishes';
import type { Character } from '../../services/characters';
import type { Game } from '../../services/games';
import { stillWorks, type Answer, type StarredPunish } from '../../services/punishStars';
import { go } from '../navigate';
import { AnswerRow } from './AnswerRow';
import { FoldedRows } from './FoldedRows';
import { SetApartGroups } from './SetApartGroups';
import { StarTechSheet } from './StarTechSheet';
import { useStarring } from './useStarring';

const FIRST_ROWS = 5;

interface Props {
  game: Game;
  /** The move that was blocked. */
  move: Move;
  /** Who blocked it, with their moves and their starred answers. */
  character: Character;
  mine: Move[];
  stars: StarredPunish[];
  onEdit: () => void;
}

export function PunishList({ game, move, character, mine, stars, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const [starringTech, setStarringTech] = useState(false);
  const starring = useStarring(move, character.id, stars);
  const { ready, apart, crouching, unknown } = useMemo(
    () => findPunishes(move, mine, game.notation),
    [move, mine, game.notation],
  );

  // Stars lead the list as it opens. One given later stays put, so no row jumps from under a thumb.
  const [leading] = useState(() => new Set(stars.map(({ answer }) => answer.id)));
  const listed = new Set([...ready, ...apart.flatMap(({ moves }) => moves)].map(({ id }) => id));
  const answers = [
    ...stars
      .map(({ answer }) => answer)
      .filter(({ id }) => (leading.has(id) ? !ready.some((it) => it.id === id) : !listed.has(id))),
    ...ready.filter(({ id }) => leading.has(id)),
    ...ready.filter(({ id }) => !leading.has(id)),
  ];
  const row = (answer: Answer): ReactElement => (
    <AnswerRow
      key={answer.id}
      answer={answer}
      tooSlow={!stillWorks({ move, answer })}
      {...starring(answer)}
    />
  );

  const safety = safetyOf(move.onBlock, game.safeLimit);
  const punishable = safety === 'unsafe' || ready.length > 0;
  const named = { character: character.name };
  return (
    <>
      {safety === 'unknown' && (
        <Banner tone="muted" message={t('punishes.unknownOnBlock')}>
          <Button compact kind="plain" label={t('common.edit')} onPress={onEdit} />
        </Banner>
      )}
      {safety === 'safe' && !punishable && (
        <Banner tone="good" icon="shield-checkmark" message={t('punishes.safe')} />
      )}
      {punishable && mine.length === 0 && (
        <Banner message={t('punishes.noMoves', named)}>
          <Button
            compact
            kind="plain"
            label={t('punishes.import')}
            onPress={() => go('FrameImport', { characterId: character.id })}
          />
        </Banner>
      )}
      {punishable && crouching && <Banner icon="arrow-down" message={t('punishes.crouching')} />}
      {punishable && mine.length > 0 && ready.length === 0 && (
        <Banner tone="muted" message={t('punishes.nothingInTime', named)} />
      )}
      {answers.length > 0 && (
        <FoldedRows items={answers} first={Math.max(FIRST_ROWS, leading.size)} renderRow={row} />
      )}
      {punishable && (
        <>
          <Text variant="small" tone="muted">
            {t('punishes.unchecked')}
          </Text>
          {unknown > 0 && (
            <Text variant="small" tone="muted">
              {t('punishes.unknownStartups', { count: unknown })}
            </Text>
          )}
          <Button
            kind="secondary"
            icon="flash-outline"
            label={t('punishes.starTech')}
            onPress={() => setStarringTech(true)}
          />
          <SetApartGroups groups={apart} renderRow={row} />
        </>
      )}
      {starringTech && (
        <StarTechSheet
          character={character}
          renderRow={row}
          onClose={() => setStarringTech(false)}
        />
      )}
    </>
  );
}
