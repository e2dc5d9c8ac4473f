/** The app's numeric id in the App Store. */
export const APP_STORE_ID = process.env.EXPO_PUBLIC_APP_STORE_ID;

export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
