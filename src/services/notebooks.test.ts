import { storeWithGame } from '../../test/support/database';
import { mergeDownload } from './database/merge';
import { Draft } from './draft';
import { notebookAsMarkdown, pageDraftName, saveAcrossPages, savePage } from './notebooks';

async function withPages() {
  const { store, add } = await storeWithGame();
  const notebook = await add('notebooks', { title: 'Lab *notes*' });
  const { id } = await add('notebookPages', { notebookId: notebook.id, order: 0, body: 'first' });
  await add('notebookPages', { notebookId: notebook.id, order: 1, body: 'last' });
  const bodies = async () => (await store.list('notebookPages')).map(({ body }) => body);
  const download = (body) =>
    store.write(async (tx) => {
      const entry = (await tx.entriesById([id])).get(id);
      await mergeDownload(tx, [
        { ...entry, updatedAt: entry.updatedAt + 1, fields: { ...entry.fields, body } },
      ]);
    });
  const save = (body, base, lastSaved) =>
    store.write((tx) => savePage(tx, id, { body, base, lastSaved }));
  return { store, notebook, id, bodies, download, save };
}

it.each(['first', ''])(
  'keeps a version that arrives while %j is typed over, once',
  async (base) => {
    const { bodies, download, save } = await withPages();
    await save(base, 'first');
    await download('theirs');
    await save('mine', base);
    await save('mine, longer', base, 'mine');
    expect(await bodies()).toEqual(['mine, longer', 'theirs', 'last']);
  },
);

it('simply edits a downloaded page that the player has seen', async () => {
  const { bodies, download, save } = await withPages();
  await download('theirs');
  await save('theirs, edited', 'theirs');
  expect(await bodies()).toEqual(['theirs, edited', 'last']);
});

it('saves a page at the limit, refuses one over it, and splits it on request', async () => {
  const { store, id, bodies, save } = await withPages();
  const base = 'x'.repeat(20_000);
  await save(base, 'first');
  const body = 'A line of notes.\n'.repeat(2500);
  await expect(save(body, base)).rejects.toMatchObject({ fields: { body: {} } });

  await store.write((tx) => saveAcrossPages(tx, id, { body, base }));
  expect(await bodies()).toHaveLength(4);
  expect((await bodies()).join('')).toBe(`${body}last`);
});

it('exports the pages in order, with text that is still a draft', async () => {
  const { store, notebook, id } = await withPages();
  new Draft(store, pageDraftName(id)).change({ edit: { body: '# Unsaved\n', base: 'first' } });
  expect(await notebookAsMarkdown(store, notebook)).toBe(
    '# Lab \\*notes\\*\n\n# Unsaved\n\n---\n\nlast\n',
  );
});
