import { openURL } from 'expo-linking';
import type { TextProps } from 'react-native';

/** Makes a run of text a link that opens outside the app. */
export function linkProps(url: string, onFailure: (error: unknown) => void): TextProps {
  return { role: 'link', onPress: () => void openURL(url).catch(onFailure) };
}
