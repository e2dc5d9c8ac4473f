import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '../../components/Text';
import type { Direction, Sign } from '../../domain/notation/signs';
import { darkTheme, radius, type Tone } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

const ARROW = 'M4.5 9.8h7.5V5.5l7.5 6.5-7.5 6.5v-4.3H4.5z';
const ANGLES = { 6: 0, 3: 45, 2: 90, 1: 135, 4: 180, 7: 225, 8: 270, 9: 315 };

/** The colours that the games give their buttons, by first letter: strength comes before limb. */
const BUTTON_TONES: [string, Tone][] = [
  ['1PA', 'purple'],
  ['2SB', 'good'],
  ['3KL', 'cyan'],
  ['4HC', 'bad'],
  ['MD', 'orange'],
];

interface ArrowProps {
  direction: Direction;
  held: boolean;
  size: number;
}

/** A held direction is cut out of a block, as in the games' move lists. */
function Arrow({ direction, held, size }: ArrowProps): ReactElement {
  const theme = useTheme();
  const ink = held ? theme.card : theme.text;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {held && <Rect width={24} height={24} rx={6} fill={theme.text} />}
      {direction === 5 ? (
        <Circle cx={12} cy={12} r={3.5} fill={ink} />
      ) : (
        <Path
          d={ARROW}
          fill={ink}
          stroke={ink}
          strokeWidth={1.5}
          strokeLinejoin="round"
          transform={`rotate(${ANGLES[direction]} 12 12)`}
        />
      )}
    </Svg>
  );
}

/** One arrow, button or stance. Its letters follow `size` alone, so that a button stays round. */
export function SignView({ sign, size }: { sign: Sign; size: number }): ReactElement {
  const theme = useTheme();
  if (sign.kind === 'direction') return <Arrow {...sign} size={size} />;
  if (sign.kind === 'circle') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d="M19.5 15A8 8 0 1 1 17 6" fill="none" stroke={theme.text} strokeWidth={3.5} />
        <Path d="M22.5 2v9h-9z" fill={theme.text} />
      </Svg>
    );
  }
  const type = { fontSize: size * 0.54 };
  if (sign.kind === 'join') {
    return (
      <Text allowFontScaling={false} variant="strong" tone="muted" style={type}>
        {sign.label}
      </Text>
    );
  }
  if (sign.kind === 'state') {
    return (
      <Text
        allowFontScaling={false}
        variant="mono"
        style={[type, styles.state, { backgroundColor: theme.tint.muted }]}
      >
        {sign.label}
      </Text>
    );
  }
  const tone = BUTTON_TONES.find(([firsts]) => firsts.includes(sign.label.charAt(0)))?.[1];
  // The dark theme's inks are bright enough to serve as fills in both themes.
  const face = { minWidth: size, minHeight: size, backgroundColor: darkTheme.ink[tone ?? 'muted'] };
  return (
    <View style={[styles.button, face]}>
      <Text allowFontScaling={false} variant="mono" color={theme.onFill} style={type}>
        {sign.held ? `[${sign.label}]` : sign.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: radius.sm, overflow: 'hidden' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
});
