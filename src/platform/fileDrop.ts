import type { PickedFile } from './files';

export interface DroppedFile extends PickedFile {
  file: File;
  /** A reference that outlives the page, where the browser gives one. */
  handle: Promise<FileSystemHandle | null>;
}

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(files: DroppedFile[]): void;
}

/** Nothing is dropped on a phone. */
export function listenForDrops(_listener: DropListener): () => void {
  return () => undefined;
}
