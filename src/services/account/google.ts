import {
  AuthRequest,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { APP_ID } from '../../domain/entitlement';
import type { GoogleClient } from './cloud';

/**
 * Shows Google's consent page and returns the ID token, or null if the player backs out.
 * A browser is handed the token. A phone is handed a PKCE code, which it exchanges for one.
 */
export async function askGoogle({ clientId, ...endpoints }: GoogleClient): Promise<string | null> {
  const inBrowser = Platform.OS === 'web';
  const redirectUri = makeRedirectUri({
    native: `${APP_ID}:/oauthredirect`,
    path: 'oauthredirect',
  });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    responseType: inBrowser ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !inBrowser,
    extraParams: inBrowser ? { nonce: randomUUID() } : {},
  });

  const answer = await request.promptAsync(endpoints);
  if (answer.type === 'error' && answer.error?.code !== 'access_denied') throw answer.error;
  if (answer.type !== 'success') return null;

  const { code = '', id_token: handedOver } = answer.params;
  const proof = { code_verifier: request.codeVerifier ?? '' };
  const idToken = inBrowser
    ? handedOver
    : (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams: proof }, endpoints))
        .idToken;
  if (!idToken) throw new Error('Google sent no ID token');
  return idToken;
}
