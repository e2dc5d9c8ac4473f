/** A `demo-` project exists only in the emulators. */
export const PROJECT_ID = 'demo-hitstop';

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-key' };

/** The Auth emulator takes plain JSON as a Google ID token. */
export const idTokenFor = (email: string, name?: string): string =>
  JSON.stringify({ sub: email, email, email_verified: true, name });
