import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

/** Whether the window has room for the sidebar and two panes. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;
