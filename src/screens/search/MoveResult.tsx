import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Excerpt } from '../../components/Excerpt';
import { FrameBadge } from '../../components/FrameBadge';
import { Column, Inline } from '../../components/Layout';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import { useGames } from '../../context/games';
import { frameText, type FrameColumn, type Move } from '../../domain/frames/move';
import { DEFAULT_SAFE_LIMIT } from '../../domain/records/games';
import { partsOf } from '../../domain/search/excerpt';
import { findMatches } from '../../domain/search/matches';
import { useFontScale } from '../../platform/textSize';
import type { Quoted } from '../../services/hits';
import { space } from '../../styles/theme';
import { openRecord } from '../shared/openRecord';

/** A found move with its frames, so that a look-up needs no further tap. */
export function MoveResult({ hit, query }: { hit: Quoted; query: string }): ReactElement {
  const { t } = useTranslation();
  const move = hit.record as Move;
  const game = useGames()?.find(({ id }) => id === move.gameId);
  const fontScale = useFontScale();
  const figure = (column: FrameColumn, value?: ReactNode): ReactElement => (
    <Column gap={2} style={styles.figure}>
      <Text variant="caption" tone="muted">
        {t(`frames.columns.${column}`)}
      </Text>
      {value ?? (
        <Text variant="monoSmall" numberOfLines={2} style={styles.value}>
          {frameText(move, column) || '?'}
        </Text>
      )}
    </Column>
  );
  return (
    <RowButton style={styles.row} onPress={() => openRecord('moveRows', move)}>
      <Column gap={2} style={styles.words}>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {hit.place}
        </Text>
        <Excerpt variant="mono" parts={partsOf(move.input, findMatches(move.input, query))} />
        {!!move.name && (
          <Excerpt variant="small" parts={partsOf(move.name, findMatches(move.name, query))} />
        )}
      </Column>
      <Inline style={[styles.figures, { flexBasis: 204 * fontScale }]}>
        {figure('startup')}
        {figure(
          'onBlock',
          <FrameBadge move={move} safeLimit={game?.safeLimit ?? DEFAULT_SAFE_LIMIT} />,
        )}
        {figure('onHit')}
      </Inline>
      {hit.excerpt.length > 0 && (
        <Excerpt variant="small" parts={hit.excerpt} style={styles.note} />
      )}
    </RowButton>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  words: { flexGrow: 2, flexBasis: 110 },
  figures: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  figure: { flex: 1 },
  value: { paddingVertical: 2 },
  note: { width: '100%' },
});
