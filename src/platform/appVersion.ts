import { nativeApplicationVersion } from 'expo-application';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { APP_STORE_ID } from '../config/publisher';
import { APP_ID } from '../domain/entitlement';

export const installedVersion = nativeApplicationVersion ?? '';

export async function getNewVersion(): Promise<void> {
  await openURL(
    Platform.OS === 'ios'
      ? `https://apps.apple.com/${APP_STORE_ID ? `app/id${APP_STORE_ID}` : ''}`
      : `https://play.google.com/store/apps/details?id=${APP_ID}`,
  );
}
