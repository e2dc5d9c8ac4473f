import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FOCUS_SLOTS } from '../../services/focus';
import type { Game } from '../../services/games';
import { radius, space } from '../../styles/theme';
import { go } from '../navigate';
import { DoneCircle } from './DoneCircle';
import { FOCUS_ICONS, focusLabel, useActiveFocus, useToggleDone } from './useFocus';

const ON_HOME = 3;
const openList = (): void => go('Focus');

interface Props {
  game: Game;
  /** For the set brief: every item, only to be read, and nothing at all if there are none. */
  brief?: boolean;
}

/** The top of the Focus List, under its heading. */
export function FocusCard({ game, brief }: Props): ReactElement | null {
  const { t } = useTranslation();
  const items = useActiveFocus(game.id);
  const toggle = useToggleDone();
  if (!items || (brief && items.length === 0)) return null;

  const tally = { used: items.length, slots: FOCUS_SLOTS };
  return (
    <Column gap={brief ? space.sm : space.xs}>
      <SectionHeader title={t(brief ? 'focus.yours' : 'focus.title')}>
        {!brief && (
          <Touchable aria-label={t('focus.openList', tally)} style={styles.link} onPress={openList}>
            <Text variant="small" tone="muted">
              {t('focus.used', tally)}
            </Text>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        )}
      </SectionHeader>
      <RowCard>
        {items.slice(0, brief ? undefined : ON_HOME).map((item) => (
          <Inline key={item.id} gap={0} style={!brief && styles.checkable}>
            {!brief && <DoneCircle item={item} onToggle={toggle} />}
            <Touchable style={[styles.item, brief && styles.flagged]} onPress={openList}>
              {brief && <Icon name="flag-outline" size={20} tone="orange" />}
              <Text numberOfLines={brief ? undefined : 2} style={styles.words}>
                {focusLabel(item)}
              </Text>
              {!brief && <Icon name={FOCUS_ICONS[item.refType]} size={19} tone="orange" />}
            </Touchable>
          </Inline>
        ))}
        {items.length === 0 && (
          <Row icon="flag-outline" tone="orange" title={t('focus.invite')} onPress={openList} />
        )}
      </RowCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    borderRadius: radius.sm,
  },
  checkable: { paddingLeft: space.xs },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.gap,
    paddingRight: space.md,
    outlineOffset: -2,
  },
  flagged: { paddingLeft: space.md },
  words: { flex: 1 },
});
