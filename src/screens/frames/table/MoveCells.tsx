import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { FrameBadge } from '../../../components/FrameBadge';
import { Text } from '../../../components/Text';
import { frameText, type Frames } from '../../../domain/frames/move';
import type { Named } from '../../../domain/frames/moveKey';
import { safetyOf } from '../../../domain/frames/safety';
import { columnStyles, type TableLayout } from './columnStyles';

/** A longer input would break in the middle on a phone, so it gets a line of its own. */
const LONG_INPUT = 9;

/** A row as one sentence, since a screen reader has no column headings to go by. */
export function describeMove(t: TFunction, move: Named & Frames, safeLimit: number): string {
  return t('frames.row', {
    move: `${move.input} ${move.name}`.trim(),
    startup: frameText(move, 'startup') || '?',
    onBlock: t(`frames.badge.${safetyOf(move.onBlock, safeLimit)}`, {
      frames: frameText(move, 'onBlock') || '?',
    }),
    onHit: frameText(move, 'onHit') || '?',
  });
}

interface Props {
  move: Named & Frames;
  safeLimit: number;
  layout: TableLayout;
  /** Follows the name on the line under the figures. */
  notes?: string;
  /** Further cells. */
  children?: ReactNode;
}

/** The input and the three frame cells as they were written, over the move's name. */
export function MoveCells({ move, safeLimit, layout, notes, children }: Props): ReactElement {
  const ownLine = layout === 'stacked' || (layout === 'usual' && move.input.length > LONG_INPUT);
  return (
    <>
      <Text variant="mono" style={ownLine ? columnStyles.wholeLine : columnStyles.input}>
        {move.input}
      </Text>
      {ownLine && layout === 'usual' && <View style={columnStyles.input} />}
      <Text variant="monoSmall" style={columnStyles.startup}>
        {frameText(move, 'startup')}
      </Text>
      <View style={columnStyles.onBlock}>
        <FrameBadge move={move} safeLimit={safeLimit} />
      </View>
      <Text variant="monoSmall" style={columnStyles.onHit}>
        {frameText(move, 'onHit')}
      </Text>
      {children}
      {!!(move.name || notes) && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={notes ? 1 : undefined}
          style={columnStyles.wholeLine}
        >
          {move.name}
          {!!notes && (
            <NativeText style={styles.notes}>{move.name ? ` · ${notes}` : notes}</NativeText>
          )}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notes: { fontWeight: '400' } });
