import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './fileAccess';

export { forgetExportsBefore, saveFile } from './fileAccess';

/** A file the player chose. Check `size` before asking for the bytes, which can be had once. */
export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/**
 * Opens the system picker; cancelling gives no files. Any file can be chosen, because phones label
 * CSV and JSON files inconsistently.
 */
export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    size: asset.size ?? 0,
    bytes: () => readPicked(asset),
  }));
}
