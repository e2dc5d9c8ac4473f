import { memo, useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextProps } from 'react-native';
import { SAFETY_LOOK } from '../../components/FrameBadge';
import { Text } from '../../components/Text';
import { useLive, useRecord } from '../../context/live';
import { useFormat } from '../../context/useFormat';
import type { Move } from '../../domain/frames/move';
import { safetyOf } from '../../domain/frames/safety';
import { readMoves, type WrittenMove } from '../../domain/liveNotation/readMoves';
import { subjectsOf } from '../../domain/liveNotation/subjects';
import { partsOf } from '../../domain/search/excerpt';
import { loadCast, loadIndexes } from '../../services/liveNotation';
import { radius } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { go } from '../navigate';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  gameId: string;
  /** The opponent and the player's character or, for a tech, its one character. */
  characterIds: readonly (string | null | undefined)[];
  /** For text inside a button, where the chips cannot be links. */
  inert?: boolean;
}

/** Notes about the same characters share one reading of the roster and one index of their moves. */
function useWrittenMoves({ text, gameId, characterIds }: Props): WrittenMove<Move>[] {
  const cast = useLive(['cast', gameId], ['games', 'characters'], (db) => loadCast(db, gameId));
  const given = JSON.stringify(characterIds);
  const subjects = useMemo(
    () => (cast ? subjectsOf(text, JSON.parse(given) as Props['characterIds'], cast) : []),
    [text, given, cast],
  );
  const ids = subjects.map(({ id }) => id).sort();
  const indexes = useLive(['moveIndexes', ids], ['moveRows'], (db) => loadIndexes(db, ids), {
    enabled: ids.length > 0,
  });
  return useMemo(
    () => (indexes ? readMoves(text, subjects, indexes) : []),
    [text, subjects, indexes],
  );
}

interface ChipProps {
  found: WrittenMove<Move>;
  safeLimit: number;
  inert?: boolean;
}

const MoveChip = memo(function MoveChip({ found, safeLimit, inert }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const { tint } = useTheme();
  const { signed } = useFormat();
  const { move, written, character } = found;
  const safety = safetyOf(move.onBlock, safeLimit);
  const { tone } = SAFETY_LOOK[safety];
  const frames = move.onBlock === null ? '?' : signed(move.onBlock);
  const link: TextProps = {
    role: 'link',
    href: `/moves/${move.id}`,
    'aria-label': t(`moveChip.${safety}`, { input: written, frames, character }),
    onPress: (event) => {
      event?.preventDefault();
      go('Move', { id: move.id });
    },
  };
  // Phones give nested text no padding, so narrow spaces stand in for it.
  return (
    <Text
      variant="monoSmall"
      tone={tone}
      style={[styles.chip, { backgroundColor: tint[tone] }]}
      {...(!inert && link)}
    >
      {`\u202f${written}\u00a0${frames}\u202f`}
    </Text>
  );
});

/** A note's text, with each move in it as a chip that shows its on-block value and opens its page. */
export function LiveText({ text, gameId, characterIds, inert, ...rest }: Props): ReactElement {
  const game = useRecord('games', gameId);
  const found = useWrittenMoves({ text, gameId, characterIds });
  return (
    <Text {...rest}>
      {partsOf(text, found).map(({ text: words, span }) =>
        span && game ? (
          <MoveChip key={span.start} found={span} safeLimit={game.safeLimit} inert={inert} />
        ) : (
          words
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 2, paddingVertical: 1, borderRadius: radius.sm },
});
