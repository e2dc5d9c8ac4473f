import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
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

/** Whether the window is a phone on its side. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 500 && width > 560;
}

/** Whether the window has room for the sidebar and two panes. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;

/** Keeps a page to one readable column on a wide screen. Elsewhere it fills the window. */
export const useReadableWidth = (): ViewStyle | false => useIsWide() && { maxWidth: size.column };
