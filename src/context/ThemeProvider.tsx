import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { applyAppearance } from '../platform/shell';
import { darkTheme, lightTheme } from '../styles/theme';
import { ThemeContext } from '../styles/useTheme';
import { usePreferences } from './preferences';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  const { language = 'en' } = useTranslation().i18n;
  const theme = (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  useEffect(() => applyAppearance(theme, choice === 'system', language), [theme, choice, language]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
