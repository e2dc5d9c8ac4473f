import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '../src/services/mediaStore';

const folder = (): Directory => new Directory(Paths.document, 'media');

/** Copies each picked video into the app's documents. */
export const copyingMediaStore: MediaStore | undefined = {
  async save(uri) {
    const original = new File(uri);
    const id = randomUUID() + original.extension;
    folder().create({ idempotent: true });
    await original.copy(new File(folder(), id));
    return id;
  },
  async open(id) {
    const copy = new File(folder(), id);
    return copy.exists ? copy.uri : null;
  },
  async remove(id) {
    const copy = new File(folder(), id);
    if (copy.exists) copy.delete();
  },
};
