import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { monogramOf } from '../../domain/roster';
import { darkTheme, type Tone } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

const TONES: readonly Tone[] = ['cyan', 'orange', 'purple', 'good', 'bad'];

/** Two layers each, on a 120 by 80 field: slashes, a burst, chevrons and a shock wave. */
const PATTERNS = [
  ['M62 0h34L56 80H22z M104 0h8L72 80h-8z', 'M120 8v72H84z M0 0h22L0 44z'],
  [
    'M0 80 30 0h26z M0 80 92 0h28v8z M0 80l120-38v22z',
    'M0 80 6 0h8z M0 80 120 20v8z M0 80 68 0h9z',
  ],
  ['M10 0h26l34 40-34 40H10l34-40z M52 0h26l34 40-34 40H52l34-40z', 'M94 0h26v30z M94 80h26V50z'],
  [
    'M28 80a92 92 0 0 1 92-92v22a70 70 0 0 0-70 70z M66 80a54 54 0 0 1 54-54v54z',
    'M90 80a30 30 0 0 1 30-30v30z',
  ],
];

interface Props {
  name: string;
  /** In full colour instead of a tint. */
  lit: boolean;
  style: StyleProp<ViewStyle>;
}

/** A character's portrait: initials on a colour and a pattern that follow from the name. */
export function Monogram({ name, lit, style }: Props): ReactElement {
  const theme = useTheme();
  const { letters, seed } = monogramOf(name);
  const tone = TONES[seed % TONES.length] ?? 'cyan';
  const backgroundColor = lit ? darkTheme.ink[tone] : theme.tint[tone];
  const ink = lit ? theme.onFill : theme.ink[tone];
  return (
    <View aria-hidden style={[styles.field, { backgroundColor }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 120 80"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {PATTERNS[seed % PATTERNS.length]?.map((layer, at) => (
          <Path key={layer} d={layer} fill={ink} opacity={at === 0 ? 0.08 : 0.16} />
        ))}
      </Svg>
      <Text allowFontScaling={false} color={ink} style={styles.letters}>
        {letters}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  letters: { paddingHorizontal: 4, fontSize: 32, fontWeight: '900', fontStyle: 'italic' },
});
