import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { getFontScale, scaled } from '../platform/textSize';
import { MONO_FONT, type Tone } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour other than a tone's. */
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  centered,
  numberOfLines,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const ink = { color: color ?? (tone ? theme.ink[tone] : theme.text) };
  const most = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? Infinity);
  const scale = Math.min(getFontScale(), most);
  return (
    <NativeText
      style={scaled(
        [styles.base, variants[variant], ink, centered && styles.centered, style],
        scale,
      )}
      // Larger text gets more lines, so that it shows no fewer words.
      numberOfLines={numberOfLines && Math.max(numberOfLines, Math.round(numberOfLines * scale))}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontSize: 30, fontWeight: '800' },
  title: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 14 },
  caption: { fontSize: 12, fontWeight: '600' },
  mono: { fontSize: 16, fontFamily: MONO_FONT },
  monoSmall: { fontSize: 14, fontFamily: MONO_FONT },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
