import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../styles/theme';
import { IconButton } from '../Button';
import { MenuSheet } from '../MenuSheet';

interface Props {
  index: number;
  last: number;
  label: string;
  onMove: (to: number) => void;
  /** A browser ends a drag with a click, which must not open the menu. */
  wasDragged: () => boolean;
}

/** A row's handle, with the ways to move it that need no drag: keys, spoken actions and a menu. */
export function MoveHandle({ index, last, label, onMove, wasDragged }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const moves = (
    [
      { name: 'ArrowUp', to: index - 1, icon: 'arrow-up', label: t('reorder.up') },
      { name: 'ArrowDown', to: index + 1, icon: 'arrow-down', label: t('reorder.down') },
      { name: 'Home', to: 0, icon: 'arrow-up-circle-outline', label: t('reorder.top') },
      { name: 'End', to: last, icon: 'arrow-down-circle-outline', label: t('reorder.bottom') },
    ] as const
  )
    .filter(({ to }) => to !== index && to >= 0 && to <= last)
    .map((move) => ({ ...move, onPress: () => onMove(move.to) }));

  const moveByKey = (event: KeyboardEvent): void => {
    const move = moves.find(({ name }) => name === event.key);
    if (move) event.preventDefault();
    move?.onPress();
  };

  return (
    <>
      <IconButton
        icon="reorder-three"
        tone="muted"
        label={t('reorder.handle', { name: label })}
        disabled={moves.length === 0}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onKeyDown={moveByKey}
        onPress={() => setOpen(!wasDragged())}
        style={styles.handle}
      />
      {open && <MenuSheet title={label} actions={moves} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, borderRadius: radius.md, outlineOffset: -2 },
});
