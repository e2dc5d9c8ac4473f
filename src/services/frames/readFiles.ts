import {
  checkRowCount,
  checkSize,
  decodeSheet,
  readSheet,
  type Sheet,
} from '../../domain/frames/sheets/sheet';
import type { PickedFile } from '../../platform/files';

export interface ReadFiles {
  sheets: { name: string; sheet: Sheet }[];
  failures: { name: string; error: unknown }[];
}

/** Reads several files as one import. The limits on size and rows hold for them together. */
export async function readFiles(files: readonly PickedFile[]): Promise<ReadFiles> {
  checkSize(files.reduce((total, file) => total + file.size, 0));
  const contents = await Promise.allSettled(files.map((file) => file.bytes()));
  const read: ReadFiles = { sheets: [], failures: [] };
  let rows = 0;
  contents.forEach((content, at) => {
    const name = files[at]?.name ?? '';
    try {
      if (content.status === 'rejected') throw content.reason;
      const sheet = readSheet(decodeSheet(content.value));
      read.sheets.push({ name, sheet });
      rows += sheet.rows.length;
    } catch (error) {
      read.failures.push({ name, error });
    }
    checkRowCount(rows);
  });
  return read;
}
