import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import type { Action } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Character } from '../../services/characters';
import { radius, space } from '../../styles/theme';
import { go } from '../navigate';
import { useAddToFocus } from '../shared/useAddToFocus';
import { Monogram } from './Monogram';

interface Props {
  opponent: Character;
  /** The card's foot. */
  children: ReactNode;
}

/** The opponent's portrait, with the ways onward from the matchup. */
export function MatchupCard({ opponent, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name } = opponent;
  const ways: Action[] = [
    { icon: 'grid-outline', label: t('sections.Frames'), onPress: () => go('Frames', { id }) },
    {
      icon: 'reader-outline',
      label: t('matchups.brief'),
      onPress: () => go('Brief', { characterId: id }),
    },
    {
      icon: 'flag-outline',
      label: t('tech.addToFocus'),
      onPress: useAddToFocus('matchup', opponent),
    },
  ];
  return (
    <RowCard>
      <View>
        <Inline wrap style={styles.top}>
          <Monogram lit name={name} style={styles.portrait} />
          <Inline gap={0} style={styles.ways}>
            {ways.map(({ icon, label, onPress }) => (
              <Touchable key={icon} style={styles.way} onPress={onPress}>
                <Column gap={space.xs} style={styles.centered}>
                  <Icon name={icon} size={24} tone="cyan" />
                  <Text variant="caption" centered>
                    {label}
                  </Text>
                </Column>
              </Touchable>
            ))}
          </Inline>
        </Inline>
        <Divider />
        {children}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'center', padding: space.gap },
  portrait: { flexGrow: 1, flexBasis: 72, height: 72, borderRadius: radius.md - space.xs },
  ways: { flexGrow: 4, flexShrink: 1, flexBasis: 250, flexWrap: 'wrap', alignItems: 'stretch' },
  way: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  centered: { alignItems: 'center' },
});
