import type { DropListener, DroppedFile } from './fileDrop';

type Item = DataTransferItem & { getAsFileSystemHandle?: () => Promise<FileSystemHandle | null> };

function droppedFile(item: Item): DroppedFile[] {
  const file = item.getAsFile();
  if (!file) return [];
  return [
    {
      file,
      name: file.name,
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      // The browser answers only while the drop event is still running.
      handle: item.getAsFileSystemHandle?.().catch(() => null) ?? Promise.resolve(null),
    },
  ];
}

/** Takes files dropped anywhere on the window, which the browser would otherwise open. */
export function listenForDrops({ onHover, onDrop }: DropListener): () => void {
  const listening = new AbortController();
  const on = (
    name: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    handle: (transfer: DataTransfer, event: DragEvent) => void,
  ): void =>
    addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        handle(event.dataTransfer, event);
      },
      { signal: listening.signal },
    );
  // Without this a drop is refused if the element under it has only just changed.
  on('dragenter', () => onHover(true));
  on('dragover', () => onHover(true));
  on('dragleave', (_, event) => onHover(event.relatedTarget !== null));
  on('drop', ({ items }) => {
    onHover(false);
    onDrop(Array.from(items).flatMap(droppedFile));
  });
  return () => listening.abort();
}
