import { FirebaseAuthError } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';

export function signInRequired(): HttpsError {
  return new HttpsError('unauthenticated', 'Sign in first.');
}

/** The uid comes from the verified token alone, never from the request's data. */
export function callerOf({ auth }: CallableRequest<unknown>): string {
  if (!auth) throw signInRequired();
  return auth.uid;
}

export function isUserGone(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.hasCode('user-not-found');
}
