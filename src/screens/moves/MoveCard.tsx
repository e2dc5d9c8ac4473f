import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SAFETY_LOOK } from '../../components/FrameBadge';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FRAME_COLUMNS, frameText, type Move } from '../../domain/frames/move';
import { safetyOf } from '../../domain/frames/safety';
import { useFontScale } from '../../platform/textSize';
import { radius, space } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

/** The most characters that fit a tile in large type. */
const SHORT_CELL = 6;
const TILE_WIDTH = 78;

/** A move's input and name over its three figures. */
export function MoveCard({ move, safeLimit }: { move: Move; safeLimit: number }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const flexBasis = TILE_WIDTH * useFontScale();
  const safety = safetyOf(move.onBlock, safeLimit);
  const { tone, icon } = SAFETY_LOOK[safety];
  const extras = (['hitLevel', 'damage'] as const).filter((column) => move[column]);
  return (
    <Card>
      <Inline wrap style={styles.head}>
        <Column gap={0} style={styles.name}>
          <Text role="heading" aria-level={2} variant="mono" style={styles.input}>
            {move.input}
          </Text>
          {!!move.name && <Text tone="muted">{move.name}</Text>}
        </Column>
        <Inline gap={space.xs}>
          {icon && <Icon name={icon} size={18} tone={tone} />}
          <Text variant="strong" tone={tone}>
            {t(`movePage.safety.${safety}`)}
          </Text>
        </Inline>
      </Inline>
      <Inline wrap style={styles.tiles}>
        {FRAME_COLUMNS.map((column) => {
          const cell = frameText(move, column) || '?';
          const marked = column === 'onBlock' ? tone : undefined;
          return (
            <Column
              key={column}
              accessible
              gap={space.xs}
              style={[
                styles.tile,
                { flexBasis, backgroundColor: marked ? theme.tint[marked] : theme.page },
              ]}
            >
              <Text variant="caption" tone={marked ?? 'muted'} centered>
                {t(`frames.columns.${column}`)}
              </Text>
              <Text
                variant="monoSmall"
                tone={marked}
                centered
                style={[styles.cell, cell.length <= SHORT_CELL && styles.figure]}
              >
                {cell}
              </Text>
            </Column>
          );
        })}
      </Inline>
      {extras.length > 0 && (
        <Inline wrap gap={space.md}>
          {extras.map((column) => (
            <Inline key={column} style={styles.name}>
              <Text variant="small" tone="muted">
                {t(`frames.columns.${column}`)}
              </Text>
              <Text variant="monoSmall">{move[column]}</Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  input: { fontSize: 28 },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.gap,
    borderRadius: radius.md,
  },
  cell: { marginVertical: 'auto' },
  figure: { fontSize: 20 },
});
