import type { ReactElement, ReactNode } from 'react';
import { lazyPart } from './lazyPart';

const DragList = lazyPart(async () => (await import('./gestures')).DragList);

interface Props<Item> {
  items: readonly Item[];
  /** What a screen reader calls an item. */
  labelOf: (item: Item, index: number) => string;
  /** A row's content, such as a `Row`. The list adds the card around it and the handle. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** Gets every id in the new order, as `tx.reorder` takes them. */
  onReorder: (ids: string[]) => void;
  /** What follows the rows. It appears with them, so that nothing jumps. */
  children?: ReactNode;
}

/**
 * Cards that the player puts in order: by dragging a handle, with the arrow keys on it, or from
 * the menu that it opens. It does not scroll, so it goes inside a `Page`.
 */
export function ReorderList<Item extends { id: string }>({
  items,
  labelOf,
  renderRow,
  ...rest
}: Props<Item>): ReactElement {
  const rows = items.map((item, at) => ({
    id: item.id,
    label: labelOf(item, at),
    content: renderRow(item, at),
  }));
  return <DragList rows={rows} {...rest} />;
}
