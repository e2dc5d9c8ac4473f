import { outlineOf, splitIntoPages } from '../domain/markdown/pages';
import { heading, joinBlocks } from '../domain/markdown/writeMarkdown';
import type { Saved } from '../domain/records';
import { PAGE_LIMIT } from '../domain/records/notes';
import { sourceOf } from './database/query';
import type { Reader } from './database/reader';
import type { Store } from './database/store';
import type { Transaction } from './database/transaction';
import { Draft } from './draft';

export type Notebook = Saved<'notebooks'>;
export type NotebookPage = Saved<'notebookPages'>;

export interface PageOutline {
  id: string;
  title?: string;
  preview?: string;
}

/** Typed text, and the text that it was typed over. */
export interface PageEdit {
  body: string;
  base: string;
  /** What the same editor saved last, which can be newer than `base`. */
  lastSaved?: string;
}

export const pageDraftName = (pageId: string): string => `page:${pageId}`;

/** A game's notebooks and those for all games, by title. */
export async function listNotebooks(
  db: Reader,
  gameId: string | null,
  limit: number,
): Promise<(Notebook & { pageCount: number })[]> {
  const notebooks = await db.list('notebooks', { where: { gameId: [gameId, null] }, limit });
  const counts = await db.totalsBy('notebookPages', 'notebookId', {
    where: { notebookId: notebooks.map(({ id }) => id) },
  });
  return notebooks.map((notebook) => ({ ...notebook, pageCount: counts[notebook.id] ?? 0 }));
}

/** A notebook's pages in order. Only the opening of each is read. */
export async function listOutlines(db: Reader, notebookId: string): Promise<PageOutline[]> {
  const { sql, params } = sourceOf('notebookPages', { where: { notebookId } });
  const rows = await db.sql<{ id: string; opening: string }>(
    `SELECT id, substr(json_extract(fields, '$.body'), 1, 300) AS opening ${sql}
     ORDER BY sort_key, created_at, id`,
    params,
  );
  return rows.map(({ id, opening }) => ({ id, ...outlineOf(opening) }));
}

export async function addPage(tx: Transaction, notebookId: string): Promise<NotebookPage> {
  const order = await tx.nextPosition('notebookPages', { notebookId });
  return tx.create('notebookPages', { notebookId, order });
}

async function insertAfter(
  tx: Transaction,
  { id, notebookId }: NotebookPage,
  bodies: readonly string[],
): Promise<void> {
  const ids = (await listOutlines(tx, notebookId)).map((page) => page.id);
  const added = await tx.createMany(
    'notebookPages',
    bodies.map((body) => ({ notebookId, body })),
  );
  ids.splice(ids.indexOf(id) + 1, 0, ...added.map((page) => page.id));
  await tx.reorder('notebookPages', ids);
}

/** Saves typed text. A version that another device wrote meanwhile becomes the next page. */
export async function savePage(
  tx: Transaction,
  id: string,
  { body, base, lastSaved }: PageEdit,
): Promise<{ page: NotebookPage; keptOther: boolean }> {
  const other = (await tx.get('notebookPages', id))?.body ?? '';
  const page = await tx.update('notebookPages', id, { body });
  const keptOther = ![base, lastSaved, body, ''].includes(other);
  if (keptOther) await insertAfter(tx, page, [other]);
  return { page, keptOther };
}

/** Saves text that is over the limit, by going on in as many new pages as it takes. */
export const saveAcrossPages: typeof savePage = async (tx, id, edit) => {
  const [first = '', ...rest] = splitIntoPages(edit.body, PAGE_LIMIT);
  const saved = await savePage(tx, id, { ...edit, body: first });
  await insertAfter(tx, saved.page, rest);
  return saved;
};

/** The notebook as its pages show it, so with any text that could not be saved yet. */
export async function notebookAsMarkdown(store: Store, { id, title }: Notebook): Promise<string> {
  const pages = await store.list('notebookPages', { where: { notebookId: id } });
  const bodies = await Promise.all(
    pages.map(async (page) => {
      const draft = new Draft<{ edit: PageEdit }>(store, pageDraftName(page.id));
      await draft.load();
      return (draft.state().typed.edit ?? page).body.trimEnd();
    }),
  );
  return joinBlocks([heading(1, title), bodies.filter(Boolean).join('\n\n---\n\n')]);
}
