import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import type { FocusItem } from '../../services/focus';
import { focusLabel } from './useFocus';

interface Props {
  item: FocusItem;
  onToggle: (item: FocusItem) => void;
}

export function DoneCircle({ item, onToggle }: Props): ReactElement {
  return (
    <IconButton
      role="checkbox"
      aria-checked={item.done}
      icon={item.done ? 'checkmark-circle' : 'ellipse-outline'}
      tone={item.done ? 'good' : 'muted'}
      label={focusLabel(item)}
      onPress={() => onToggle(item)}
    />
  );
}
