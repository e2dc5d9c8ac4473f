import { Linking } from 'react-native';

/** Opens a web address in the browser or its own app. expo-linking would leave the page on the web. */
export function openOutside(url: string): void {
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(() => undefined);
}
