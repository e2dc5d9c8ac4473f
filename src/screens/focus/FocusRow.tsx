import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconSquare } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FocusItem, NamedFocusItem } from '../../services/focus';
import { radius, space } from '../../styles/theme';
import { go } from '../navigate';
import { OriginLink } from '../shared/OriginLink';
import { DoneCircle } from './DoneCircle';
import { FOCUS_ICONS, focusLabel } from './useFocus';

export const SLOT_HEIGHT = 72;

interface Props {
  item: NamedFocusItem;
  onToggle: (item: FocusItem) => void;
  onEdit: () => void;
}

export function FocusRow({ item, onToggle, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { refType, refId, linked, done } = item;
  const name = focusLabel(item);
  return (
    <Inline gap={space.xs} style={[styles.row, done ? styles.done : styles.active]}>
      <DoneCircle item={item} onToggle={onToggle} />
      <Column grow gap={0}>
        <Touchable
          aria-label={t('common.editNamed', { name })}
          style={styles.words}
          onPress={onEdit}
        >
          <Text variant={done ? 'body' : 'strong'} tone={done ? 'muted' : undefined}>
            {name}
          </Text>
          {refType !== 'text' && (
            <Text variant="small" tone="muted">
              {t(`focus.${linked ? 'kinds' : 'gone'}.${refType}`)}
            </Text>
          )}
        </Touchable>
        <OriginLink origin={item.origin} />
      </Column>
      {linked && refId !== null && (
        <Touchable
          aria-label={t('focus.openNamed', { name: item.refName })}
          style={styles.link}
          onPress={() => go(refType === 'tech' ? 'Tech' : 'Matchups', { id: refId })}
        >
          <IconSquare name={FOCUS_ICONS[refType]} tone={done ? 'muted' : 'orange'} size={38} />
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.sm, paddingVertical: space.xs },
  active: { minHeight: SLOT_HEIGHT },
  done: { paddingRight: space.sm },
  words: { gap: 2, paddingVertical: space.sm, borderRadius: radius.sm },
  link: { alignItems: 'center', borderRadius: radius.md },
});
