import { updateFor, type Update } from '../domain/updates';

/** A later answer would interrupt someone who has started to work. */
const PATIENCE_MS = 10_000;

/** Calls `appVersions` by the callable protocol, so that a local player never loads Firebase. */
export async function findUpdate(functionsUrl: string, installed: string): Promise<Update | null> {
  const request = new AbortController();
  const giveUp = setTimeout(() => request.abort(), PATIENCE_MS);
  try {
    const response = await fetch(`${functionsUrl}/appVersions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
      signal: request.signal,
    });
    const { result }: { result?: unknown } = await response.json();
    return updateFor(installed, result);
  } finally {
    clearTimeout(giveUp);
  }
}
