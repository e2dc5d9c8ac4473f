import { getDocumentAsync } from 'expo-document-picker';
import { openDB, type IDBPDatabase } from 'idb';
import type { DroppedFile } from '../fileDrop';
import type { OpenedVideo, PickedVideo } from './types';

/** Chromium's File System Access API, which TypeScript does not describe yet. */
interface Handle extends FileSystemFileHandle {
  queryPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
declare const showOpenFilePicker: ((options: object) => Promise<[Handle]>) | undefined;

const HANDLES = 'handles';
const VIDEO_TYPES = [{ accept: { 'video/*': ['.mp4', '.m4v', '.mov', '.webm', '.mkv'] } }];

/** Files chosen since the page loaded. In a browser without handles they are all there is. */
const chosen = new Map<string, File>();

let database: Promise<IDBPDatabase> | undefined;
const handles = (): Promise<IDBPDatabase> =>
  (database ??= openDB('hitstop-videos', 1, { upgrade: (db) => db.createObjectStore(HANDLES) }));

function picked(file: File, lasting?: DroppedFile['handle'] | Handle): PickedVideo {
  const keep = async (key: string): Promise<string> => {
    chosen.set(key, file);
    const handle = await lasting;
    if (handle) await (await handles()).put(HANDLES, handle, key);
    return key;
  };
  return { name: file.name, keep };
}

export async function pickVideo(): Promise<PickedVideo | null> {
  if (typeof showOpenFilePicker === 'undefined') {
    const file = (await getDocumentAsync({ type: 'video/*', base64: false })).assets?.[0]?.file;
    return file ? picked(file) : null;
  }
  try {
    const [handle] = await showOpenFilePicker({ id: 'replays', types: VIDEO_TYPES });
    return picked(await handle.getFile(), handle);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}

export const droppedVideo = ({ file, handle }: DroppedFile): PickedVideo => picked(file, handle);

function playable(file: File): OpenedVideo {
  const uri = URL.createObjectURL(file);
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

export async function openVideo(reference: string): Promise<OpenedVideo> {
  const handle = (await (await handles()).get(HANDLES, reference)) as Handle | undefined;
  if (!handle) {
    const file = chosen.get(reference);
    return file ? playable(file) : { failure: 'fileMissing' };
  }
  // The browser asks again on a later visit, and only in answer to a tap.
  const permission = await (navigator.userActivation.isActive
    ? handle.requestPermission()
    : handle.queryPermission());
  if (permission === 'granted') return playable(await handle.getFile());
  return { failure: permission === 'prompt' ? 'fileLocked' : 'fileRefused' };
}

export async function forgetVideo(reference: string): Promise<void> {
  chosen.delete(reference);
  await (await handles()).delete(HANDLES, reference);
}

/** A page cannot link to the browser's settings. */
export const openAccessSettings = null;
