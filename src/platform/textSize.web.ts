import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const USUAL_FONT_SIZE = 16;

// react-native-web sizes text in pixels, which the browser's font size setting does not reach.
const fontScale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
);

export const getFontScale = (): number => fontScale;

export const useFontScale = getFontScale;

export function scaled(style: StyleProp<TextStyle>, scale = fontScale): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    !!fontSize && { fontSize: fontSize * scale },
    !!lineHeight && { lineHeight: lineHeight * scale },
  ];
}
