import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { DroppedFile } from '../fileDrop';
import type { OpenedVideo, PickedVideo } from './types';

const folder = (): Directory => new Directory(Paths.document, 'replays');
const isCopy = (reference: string): boolean => !reference.includes('://');

/** Android's picker takes a lasting grant on the file where it lies. */
async function pickInPlace(): Promise<PickedVideo | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: ['video/*'] });
  if (!result) return null;
  const { uri } = result;
  return { uri, name: decodeURIComponent(uri).split(/[/:]/).pop() || uri, keep: async () => uri };
}

/**
 * iOS hands over a copy in a cache that it may purge. The copy moves to the documents folder and is
 * known by name, since that folder's path changes with every update.
 */
async function pickCopy(): Promise<PickedVideo | null> {
  const [asset] = (await getDocumentAsync({ type: 'video/*' })).assets ?? [];
  if (!asset) return null;
  const keep = async (key: string): Promise<string> => {
    const copy = new File(asset.uri);
    const name = key + copy.extension;
    folder().create({ idempotent: true });
    await copy.move(new File(folder(), name), { overwrite: true });
    return name;
  };
  return { uri: asset.uri, name: asset.name, keep };
}

/** Opens the system picker. Cancelling gives null. */
export const pickVideo = Platform.OS === 'android' ? pickInPlace : pickCopy;

/** Nothing is dropped on a phone. */
export const droppedVideo = (_dropped: DroppedFile): PickedVideo | null => null;

export async function openVideo(reference: string): Promise<OpenedVideo> {
  const file = isCopy(reference) ? new File(folder(), reference) : new File(reference);
  return file.exists ? { uri: file.uri } : { failure: 'fileMissing' };
}

/** Lets go of a reference. The player's own file is never touched. */
export async function forgetVideo(reference: string): Promise<void> {
  const copy = isCopy(reference) ? new File(folder(), reference) : null;
  if (copy?.exists) copy.delete();
}

/** Opens the place where file access is allowed, on a platform that has a link to it. */
export const openAccessSettings: (() => void) | null = () => void openSettings();
