import { download, pick, seed } from './browser';

export const textFile = (name, text) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

export const exportBackup = (page) => download(page, 'Export backup');

/** Picks a backup in Settings, which opens its preview or says why not. */
export const offerBackup = (page, text) =>
  pick(page, 'Restore a backup', textFile('backup.json', text));

export const count = (page, type) => seed(page, (tx, kind) => tx.count(kind), type);
