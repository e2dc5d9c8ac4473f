import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FrameBadge } from '../../../components/FrameBadge';
import { Text } from '../../../components/Text';
import { frameText, type Frames } from '../../../domain/frames/move';
import type { Named } from '../../../domain/frames/moveKey';
import { safetyOf } from '../../../domain/frames/safety';
import { columnStyles } from './columnStyles';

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
  stacked: boolean;
}

/** The input and the three frame cells, as they were written. */
export function MoveCells({ move, safeLimit, stacked }: Props): ReactElement {
  return (
    <>
      <View style={stacked ? columnStyles.wholeLine : columnStyles.input}>
        <Text variant="mono">{move.input}</Text>
        {!!move.name && (
          <Text variant="small" tone="muted">
            {move.name}
          </Text>
        )}
      </View>
      <Text variant="monoSmall" style={columnStyles.startup}>
        {frameText(move, 'startup')}
      </Text>
      <View style={columnStyles.onBlock}>
        <FrameBadge move={move} safeLimit={safeLimit} />
      </View>
      <Text variant="monoSmall" style={columnStyles.onHit}>
        {frameText(move, 'onHit')}
      </Text>
    </>
  );
}
