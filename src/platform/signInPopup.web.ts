import { maybeCompleteAuthSession } from 'expo-web-browser';

/** In the sign-in popup, hands Google's answer to the window that opened it, and says so. */
export function finishSignInPopup(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
