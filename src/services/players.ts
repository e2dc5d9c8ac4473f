import type { Fields, Saved } from '../domain/records';
import { InvalidFields } from '../domain/refusal';
import { tally, type RivalSet, type Score, type WinLoss } from '../domain/sets';
import { fold } from '../domain/text';
import { addCharacters, findCharacter } from './characters';
import { columnOf, sourceOf, type Query } from './database/query';
import type { Reader } from './database/reader';
import { entryOf, recordOf, ROW_COLUMNS, type Row } from './database/rows';
import type { Transaction } from './database/transaction';

export type Profile = Saved<'playerProfiles'>;
export type ListedPlayer = Profile & { record: WinLoss };

/** A game's own players, and those kept for all games. */
const inGame = (gameId: string): Query<'playerProfiles'> => ({ where: { gameId: [gameId, null] } });

export async function withRecords(
  db: Reader,
  profiles: readonly Profile[],
): Promise<ListedPlayer[]> {
  const { sql, params } = sourceOf('rivalSets', {
    where: { profileId: profiles.map(({ id }) => id) },
  });
  const results = await db.sql<Score & { profileId: string; times: number }>(
    `SELECT parent_id AS profileId, count(*) AS times,
       ${columnOf('rivalSets', 'myScore')} AS myScore,
       ${columnOf('rivalSets', 'theirScore')} AS theirScore
     ${sql} GROUP BY profileId, myScore, theirScore`,
    params,
  );
  return profiles.map((profile) => ({
    ...profile,
    record: tally(
      profile,
      results.filter(({ profileId }) => profileId === profile.id),
    ),
  }));
}

/** Rivals first, the most recently played at the top, then everyone else by handle. */
export async function listPlayers(
  db: Reader,
  gameId: string,
  matching: string,
  limit: number,
): Promise<ListedPlayer[]> {
  const { sql, params } = sourceOf('playerProfiles', { ...inGame(gameId), matching });
  const rows = await db.sql<Row>(
    `SELECT ${ROW_COLUMNS} ${sql}
     ORDER BY ${columnOf('playerProfiles', 'isRival')} DESC,
       (SELECT max(sets.sort_key) FROM records AS sets
        WHERE sets.parent_id = records.id AND sets.type = 'rivalSets' AND sets.deleted = 0) DESC,
       sort_key, id
     LIMIT ?`,
    [...params, limit],
  );
  return withRecords(
    db,
    rows.map((row) => recordOf<'playerProfiles'>(entryOf(row))),
  );
}

async function findPlayer(
  db: Reader,
  gameId: string,
  handle: string,
): Promise<Profile | undefined> {
  const key = fold(handle);
  return (await db.list('playerProfiles', { ...inGame(gameId), from: key, to: key }))[0];
}

type ProfileInput = Omit<Fields<'playerProfiles'>, 'gameId'> & { allGames: boolean };

/** Adds a player or, given one, edits them. */
export async function saveProfile(
  tx: Transaction,
  gameId: string,
  profile: Profile | undefined,
  { allGames, ...input }: ProfileInput,
): Promise<Profile> {
  const isNewHandle = !profile || fold(profile.handle) !== fold(input.handle);
  if (isNewHandle && (await findPlayer(tx, gameId, input.handle))) {
    throw new InvalidFields({ handle: { key: 'players.handleTaken' } });
  }
  // The mains of someone who plays several games may belong to any of them.
  const { roster } = await addCharacters(tx, gameId, allGames ? [] : input.mains, 'mains');
  return tx.save('playerProfiles', profile?.id, {
    ...input,
    gameId: allGames ? null : gameId,
    mains: input.mains.map((name) => findCharacter(roster, name)?.name ?? name),
  });
}

/** The player that a form names, added as a rival if they are new. */
export async function playerNamed(
  tx: Transaction,
  gameId: string,
  handle: string,
  main?: string,
): Promise<Profile> {
  const known = await findPlayer(tx, gameId, handle);
  return (
    known ??
    tx.create('playerProfiles', { gameId, handle, mains: main ? [main] : [], isRival: true })
  );
}

type SetInput = Score & { date: string; quick?: boolean };

/** Logs a set. Only rivals show a record, so it makes the player one. */
export async function logSet(
  tx: Transaction,
  profileId: string,
  input: SetInput,
): Promise<RivalSet> {
  await tx.update('playerProfiles', profileId, { isRival: true });
  return tx.create('rivalSets', { ...input, profileId });
}

/** A tap on +W or +L. */
export function logResult(
  tx: Transaction,
  profileId: string,
  won: boolean,
  date: string,
): Promise<RivalSet> {
  return logSet(tx, profileId, {
    date,
    myScore: Number(won),
    theirScore: Number(!won),
    quick: true,
  });
}

/** Corrects a set. A +W or +L that is given a real score becomes an ordinary set. */
export function correctSet(tx: Transaction, set: RivalSet, input: SetInput): Promise<RivalSet> {
  const quick = set.quick && input.myScore + input.theirScore === 1;
  return tx.update('rivalSets', set.id, { ...input, quick });
}
