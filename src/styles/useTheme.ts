import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textSize';
import { darkTheme, lightTheme, size, type Theme } from './theme';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes the hook for a file's themed style sheet. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  let light: Sheet | undefined;
  let dark: Sheet | undefined;
  return function useStyles() {
    return useTheme().dark
      ? (dark ??= StyleSheet.create(build(darkTheme)))
      : (light ??= StyleSheet.create(build(lightTheme)));
  };
}

/** The width that a window would have, to hold as many words at the usual text size. */
export const useTextWidth = (): number => useWindowDimensions().width / useFontScale();

/** Whether words have as little room as on the smallest phones. */
export const useIsNarrow = (): boolean => useTextWidth() < 375;

/** Whether text is so large for the window that things side by side must give way. */
export const useIsCrowded = (): boolean => useTextWidth() < 280;

/** Whether the window is a phone on its side. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 500 && width > 560;
}

/** Whether the window has room for the sidebar and two panes. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;
