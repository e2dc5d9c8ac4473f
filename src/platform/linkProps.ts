import type { TextProps } from 'react-native';
import { openOutside } from './openOutside';

/** Makes a run of text a link that opens outside the app. */
export function linkProps(url: string): TextProps {
  return { role: 'link', onPress: () => openOutside(url) };
}
