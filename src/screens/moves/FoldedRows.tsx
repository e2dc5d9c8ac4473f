import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';

const STEP = 50;

interface Props<Item> {
  items: readonly Item[];
  /** How many rows show at first. */
  first: number;
  renderRow: (item: Item) => ReactElement;
}

/** A card of rows that draws only the first few until more are asked for. */
export function FoldedRows<Item>({ items, first, renderRow }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const count = Math.min(STEP, items.length - shown);
  return (
    <RowCard>
      {items.slice(0, shown).map(renderRow)}
      {count > 0 && (
        <Button
          kind="plain"
          label={t('movePage.showMore', { count })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </RowCard>
  );
}
