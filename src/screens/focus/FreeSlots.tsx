import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FOCUS_SLOTS } from '../../services/focus';
import { radius, size, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { SLOT_HEIGHT } from './FocusRow';

/** The slots after the `used` ones. The next to be filled stands out. */
export function FreeSlots({
  used,
  onFill,
}: {
  used: number;
  onFill: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (used >= FOCUS_SLOTS) return null;
  return (
    <Column gap={space.sm}>
      {Array.from({ length: FOCUS_SLOTS - used }, (_, at) => {
        const slot = used + at + 1;
        const tone = at === 0 ? 'cyan' : 'muted';
        return (
          <Touchable key={slot} style={[styles.slot, at === 0 && styles.next]} onPress={onFill}>
            <Text variant="mono" tone={tone} centered style={styles.number}>
              {slot}
            </Text>
            <Text variant={at === 0 ? 'strong' : 'body'} tone={tone} style={styles.label}>
              {t(at === 0 ? 'focus.fill' : 'focus.free')}
            </Text>
            {at === 0 && <Icon name="add-circle" size={26} tone="cyan" />}
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles((theme) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: SLOT_HEIGHT,
    paddingLeft: space.sm - 1,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.outline,
  },
  next: { borderColor: theme.ink.cyan, backgroundColor: theme.tint.cyan },
  number: { minWidth: size.target, fontSize: 20 },
  label: { flex: 1 },
}));
