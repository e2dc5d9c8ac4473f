import { Refusal } from '../../domain/refusal';
import type { SqlDriver } from '../../platform/sqlDriver';
import { atomically } from './atomically';

/** Migration N is entry N − 1. A released entry is never edited: append a new one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     id TEXT NOT NULL PRIMARY KEY,
     type TEXT NOT NULL,
     created_at INTEGER NOT NULL,
     updated_at INTEGER NOT NULL,
     deleted INTEGER NOT NULL,
     deleted_with_parent INTEGER NOT NULL,
     pending INTEGER NOT NULL,  -- 1: not yet uploaded; 2: refused by the cloud and set aside
     authored INTEGER NOT NULL, -- this version's words were written on this device
     game_id TEXT,
     parent_id TEXT,
     second_parent_id TEXT,
     sort_key,
     name_key TEXT,             -- a name that the record is filed under, folded
     search TEXT,               -- the record's words, folded
     fingerprint TEXT,          -- of the words that were erased
     fields TEXT                -- JSON; null once a tombstone's content is erased
   );
   CREATE INDEX records_by_type ON records (type, deleted);
   CREATE INDEX records_by_game ON records (game_id, type, deleted, sort_key, created_at, parent_id);
   CREATE INDEX records_by_parent ON records (parent_id, type, deleted, sort_key, created_at);
   CREATE INDEX records_by_second_parent ON records (second_parent_id, type, deleted)
     WHERE second_parent_id IS NOT NULL;
   CREATE INDEX records_pending ON records (type) WHERE pending = 1;
   CREATE INDEX records_set_aside ON records (type) WHERE pending = 2;

   -- Merged records whose consequences are still to be drawn, and any content that they erased.
   CREATE TABLE unsettled (id TEXT NOT NULL PRIMARY KEY, erased_fields TEXT) WITHOUT ROWID;

   -- Words written on this device that a merge replaced.
   CREATE TABLE lost_texts (
     id TEXT NOT NULL PRIMARY KEY,
     record_id TEXT NOT NULL,
     type TEXT NOT NULL,
     fields TEXT NOT NULL,
     lost_at INTEGER NOT NULL
   );

   -- When each quiz card is next due: a cache of replaying its reviews. The triggers blank a
   -- card's row whenever it or its reviews change, whoever writes them.
   CREATE TABLE card_schedules (card_id TEXT NOT NULL PRIMARY KEY, game_id TEXT, due_at INTEGER);
   CREATE INDEX card_schedules_by_game ON card_schedules (game_id, due_at);
   CREATE TRIGGER card_written AFTER INSERT ON records WHEN new.type = 'quizCards'
   BEGIN REPLACE INTO card_schedules (card_id) VALUES (new.id); END;
   CREATE TRIGGER review_written AFTER INSERT ON records
   WHEN new.type = 'cardReviews' AND new.parent_id IS NOT NULL
   BEGIN REPLACE INTO card_schedules (card_id) VALUES (new.parent_id); END;
   -- A review that arrives erased no longer names its card, so the row that it replaces does.
   CREATE TRIGGER review_erased BEFORE INSERT ON records
   WHEN new.type = 'cardReviews' AND new.parent_id IS NULL
   BEGIN
     REPLACE INTO card_schedules (card_id)
     SELECT parent_id FROM records WHERE id = new.id AND parent_id IS NOT NULL;
   END;
   CREATE TRIGGER review_changed AFTER UPDATE OF deleted, game_id ON records
   WHEN old.type = 'cardReviews' AND old.parent_id IS NOT NULL
   BEGIN REPLACE INTO card_schedules (card_id) VALUES (old.parent_id); END;
   CREATE TRIGGER card_erased AFTER DELETE ON records WHEN old.type = 'quizCards'
   BEGIN DELETE FROM card_schedules WHERE card_id = old.id; END;

   -- What never leaves this device: drafts, sync cursors, a running timer.
   CREATE TABLE local_values (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);`,
];

/** Brings a database up to date. One written by a newer app is refused and left untouched. */
export async function migrate(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new Refusal('startup.newerDatabase');
  for (const [at, script] of migrations.entries()) {
    if (at < version) continue;
    await atomically(driver, () => driver.exec(`${script}\nPRAGMA user_version = ${at + 1};`));
  }
}
