import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { readNotation } from '../../domain/notation/readNotation';
import type { NotationStyle } from '../../domain/records/games';
import { useFontScale } from '../../platform/textSize';
import { space } from '../../styles/theme';
import { SignView } from './SignView';

/** Signs start larger than text, and one move should stay on one line. */
const LARGEST_SCALE = 1.5;

interface Props {
  inputs: string;
  notation: NotationStyle;
  size?: number;
}

/** Inputs drawn as arrows and buttons. A screen reader gets them as typed. */
export const Notation = memo(function Notation({
  inputs,
  notation,
  size = 26,
}: Props): ReactElement | null {
  const scale = Math.min(useFontScale(), LARGEST_SCALE);
  if (inputs.trim() === '') return null;
  return (
    <Inline wrap accessible role="img" aria-label={inputs} gap={size / 4} style={styles.lines}>
      {readNotation(inputs, notation).map(({ text, signs }, at) =>
        signs.length > 0 ? (
          <Inline key={at} wrap gap={2} style={styles.move}>
            {signs.map((sign, place) => (
              <SignView key={place} sign={sign} size={size * scale} />
            ))}
          </Inline>
        ) : (
          <Text key={at} variant={size > 26 ? 'mono' : 'monoSmall'} tone="muted">
            {text.trim()}
          </Text>
        ),
      )}
    </Inline>
  );
});

const styles = StyleSheet.create({ lines: { rowGap: space.sm }, move: { maxWidth: '100%' } });
