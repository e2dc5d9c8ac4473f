import { useState } from 'react';

interface Editing<Item> {
  open: boolean;
  /** Undefined while adding. */
  item?: Item;
  add: () => void;
  edit: (item: Item) => void;
  close: () => void;
}

/** Which of a list's items is in its form. The form follows a sync, and outlasts a delete. */
export function useEditing<Item extends { id: string }>(
  items: readonly Item[] | undefined,
): Editing<Item> {
  const [opened, setOpened] = useState<{ item?: Item } | null>(null);
  return {
    open: opened !== null,
    item: items?.find(({ id }) => id === opened?.item?.id) ?? opened?.item,
    add: () => setOpened({}),
    edit: (item) => setOpened({ item }),
    close: () => setOpened(null),
  };
}
