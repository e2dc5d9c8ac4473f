import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await new Response(asset.file).arrayBuffer());
}

/** Hands a text file to the player as a download. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** A download leaves no copy behind. */
export function forgetExportsBefore(_moment: number): void {}
