import { Platform } from 'react-native';
import type { AppServices } from '../appServices';

/** Accounts on the project named in `.env`. Without its settings the app is local only. */
export function releaseAccount(): Pick<AppServices, 'account' | 'functionsUrl'> {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    default: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  if (!apiKey || !projectId) return {};
  const functionsUrl = `https://us-central1-${projectId}.cloudfunctions.net`;
  if (!clientId) return { functionsUrl };

  return {
    functionsUrl,
    account: {
      async loadCloud() {
        const { firebaseCloud, openFirebase } = await import('./firebase');
        return firebaseCloud(openFirebase({ apiKey, projectId }));
      },
      google: {
        clientId,
        authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
        tokenEndpoint: 'https://oauth2.googleapis.com/token',
      },
    },
  };
}
