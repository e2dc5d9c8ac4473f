import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useChrome } from '../context/chrome';
import { go } from '../screens/navigate';
import { TAB_NAMES, TABS } from '../screens/routes';
import { size, space } from '../styles/theme';
import { makeStyles, useIsSideways } from '../styles/useTheme';

/** The phone's five tabs. Tapping the open one returns to its first section. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sideways = useIsSideways();
  useEffect(() => () => useChrome.setState({ tabBarHeight: 0 }), []);
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => useChrome.setState({ tabBarHeight: event.nativeEvent.layout.height })}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((tab, at) => {
          const selected = at === state.index;
          const { icon, sections } = TABS[tab];
          const tone = selected ? 'cyan' : 'muted';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={selected}
              style={[styles.tab, sideways && styles.low]}
              onPress={() => (selected ? go(sections[0]) : navigation.navigate(tab))}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={25} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${tab}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { backgroundColor: theme.card, borderTopWidth: 1, borderColor: theme.line },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 60, outlineOffset: -2 },
  low: { flexDirection: 'row', gap: space.sm, minHeight: size.target },
}));
