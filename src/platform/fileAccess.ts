import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exported = (): Directory => new Directory(Paths.cache, 'exported');

/** Reads the picker's copy of a file, once: the copy is not left in the cache. */
export function readPicked(asset: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(asset.uri);
  return copy.bytes().finally(() => {
    if (copy.uri.startsWith(Paths.cache.uri)) copy.delete();
  });
}

/** Hands a text file to the player through the share sheet. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(exported(), name.replace(/[\\/:*?"<>|#%]/g, '_'));
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** A shared file outlives the share sheet, since the app that took it may still be reading. */
export function forgetExportsBefore(moment: number): void {
  const folder = exported();
  for (const file of folder.exists ? folder.list() : []) {
    if ((file.info().modificationTime ?? 0) < moment) file.delete();
  }
}
