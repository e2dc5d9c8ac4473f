import { idTokenFor } from './project';

/** The stand-in store reads a player's subscription from the start of their address. */
const PLAYERS = { free: 'Free player', pro: 'Pro player', lapsed: 'Lapsed player' };

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Stands in for Google's consent page. It passes the app's request on to `answerTo`. */
export function consentPage(request: URLSearchParams): string {
  const asked = [...request]
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
    )
    .join('');
  const form = (controls: string): string =>
    `<form action="/consent/answer">${asked}${controls}</form>`;
  const players = Object.entries(PLAYERS).map(
    ([kind, name]) => `<button name="email" value="${kind}@example.com">${name}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test sign-in</title>
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
  form, label { display: grid; gap: 0.5rem; margin-top: 1rem }
  button, input { font: inherit; padding: 0.75rem }
</style>
<h1>Test sign-in</h1>
<p>This page stands in for Google. Its accounts live in the Auth emulator.</p>
${form(players.join(''))}
${form('<label>Another address<input name="email" type="email" required></label><button>Continue</button>')}
${form('<button>Refuse</button>')}
</html>`;
}

/** Where the browser goes next: back to the app with an ID token, a code or a refusal. */
export function answerTo(request: URLSearchParams): string {
  const email = request.get('email');
  const wantsCode = request.get('response_type') === 'code';
  const answer = new URLSearchParams({ state: request.get('state') ?? '' });
  if (email) {
    const name = Object.entries(PLAYERS).find(([kind]) => email.startsWith(kind))?.[1];
    answer.set(wantsCode ? 'code' : 'id_token', idTokenFor(email, name));
  } else {
    answer.set('error', 'access_denied');
  }
  return `${request.get('redirect_uri')}${wantsCode ? '?' : '#'}${answer}`;
}

/** Exchanges a phone's code, which here is the ID token itself. */
export function tokensFor(request: URLSearchParams): object {
  return { access_token: 'unused', token_type: 'Bearer', id_token: request.get('code') };
}
