import * as v from 'valibot';
import { moment } from '../domain/records/fields';
import { Refusal } from '../domain/refusal';
import type { PickedFile } from '../platform/files';
import { readEntry } from './database/readEntry';
import type { Entry, OnProgress } from './database/rows';
import type { Store } from './database/store';

const FORMAT = 'hitstop-backup';
/** Raise it with a new record type, or any change that an earlier app would misread. */
const VERSION = 1;
const MOST_MEGABYTES = 400;
const ROWS_PER_PAGE = 2000;

export interface Backup {
  exportedAt: number;
  entries: Entry[];
}

/** SQLite writes each line, so that a large workspace is never held as objects. */
const PAGE = `
  SELECT max(rowid) AS last, count(*) AS total, group_concat(json_object(
      'type', type, 'id', id, 'createdAt', created_at, 'updatedAt', updated_at,
      'deleted', json(iif(deleted, 'true', 'false')),
      'deletedWithParent', json(iif(deleted_with_parent, 'true', 'false')),
      'fingerprint', fingerprint, 'fields', json(fields)), ',' || char(10)) AS lines
  FROM (SELECT rowid, * FROM records WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_PAGE})`;

/** The whole workspace as the text of a backup file. No edit can slip in while it is read. */
export function writeBackup(store: Store, onProgress?: OnProgress): Promise<string> {
  return store.write(async (tx) => {
    const [{ total } = { total: 0 }] = await tx.sql<{ total: number }>(
      'SELECT count(*) AS total FROM records',
    );
    const pages: string[] = [];
    for (let last = 0, done = 0; done < total;) {
      const [page] = await tx.sql<{ last: number; total: number; lines: string }>(PAGE, [last]);
      if (!page) break;
      pages.push(page.lines);
      last = page.last;
      done += page.total;
      onProgress?.(done, total);
    }
    const head = JSON.stringify({
      format: FORMAT,
      version: VERSION,
      exportedAt: tx.stamps.now(),
      total,
    });
    return `${head.slice(0, -1)},"records":[\n${pages.join(',\n')}\n]}\n`;
  });
}

const Head = v.object({ format: v.literal(FORMAT), version: v.number() });
const Body = v.object({ exportedAt: moment, total: v.number(), records: v.array(v.unknown()) });

function parse(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const ours = new TextDecoder().decode(bytes.subarray(0, 100)).includes(FORMAT);
    throw new Refusal(ours ? 'backup.damaged' : 'backup.foreign');
  }
}

/** Checks a whole backup file, and refuses it if any part is unsound. */
export async function readBackup(file: PickedFile, onProgress?: OnProgress): Promise<Backup> {
  if (file.size > MOST_MEGABYTES * 1e6)
    throw new Refusal('backup.tooLarge', { limit: MOST_MEGABYTES });
  const content = parse(await file.bytes());
  if (!v.is(Head, content)) throw new Refusal('backup.foreign');
  if (content.version > VERSION) throw new Refusal('backup.newer');
  if (!v.is(Body, content) || content.records.length !== content.total)
    throw new Refusal('backup.damaged');

  const entries: Entry[] = [];
  for (const record of content.records) {
    const entry = readEntry(record);
    if (!entry) throw new Refusal('backup.damagedRecord', { position: entries.length + 1 });
    if (entries.push(entry) % (5 * ROWS_PER_PAGE) === 0) {
      onProgress?.(entries.length, content.total);
      await new Promise((drawn) => setTimeout(drawn));
    }
  }
  return { exportedAt: content.exportedAt, entries };
}
