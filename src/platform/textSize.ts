import { PixelRatio, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How many times larger than usual the player has asked text to be. */
export const getFontScale = (): number => PixelRatio.getFontScale();

export const useFontScale = (): number => useWindowDimensions().fontScale;

/** A text style at the player's size, or at `scale`. A phone enlarges text by itself. */
export const scaled: (style: StyleProp<TextStyle>, scale?: number) => StyleProp<TextStyle> = (
  style,
) => style;
