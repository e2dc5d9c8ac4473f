import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Inline } from '../components/Layout';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { go } from '../screens/navigate';
import { ROUTES, TABS, type RouteName, type TabName } from '../screens/routes';
import { radius, size, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';

const LINKS = [
  ['Home', 'home'],
  ['Search', 'search'],
  ['Matchups', 'people'],
  ['Notebooks', 'book'],
  ['Tech', 'flash'],
  ['Study', 'play-circle'],
  ['Frames', 'grid'],
  ['Focus', 'flag'],
  ['Training', 'barbell'],
  ['Progress', 'trending-up'],
  ['Players', 'trophy'],
  ['Games', 'game-controller'],
  ['Settings', 'settings'],
] as const;

/** What the tabs become on a wide screen. */
export function Sidebar({ state, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = state.routes[state.index];
  const shown = (
    tab ? (getFocusedRouteNameFromRoute(tab) ?? TABS[tab.name as TabName].sections[0]) : 'Home'
  ) as RouteName;
  const current = shown === 'Search' ? shown : ROUTES[shown].section;
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.links}>
        <Inline style={styles.brand}>
          <Logo size={34} />
          <Text variant="title">Hitstop</Text>
        </Inline>
        {LINKS.map(([name, icon]) => {
          const selected = name === current;
          const tone = selected ? 'cyan' : 'muted';
          return (
            <Touchable
              key={name}
              aria-current={selected ? 'page' : undefined}
              style={[styles.link, selected && styles.selected]}
              onPress={() => go(name)}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={20} tone={tone} />
              <Text variant="strong" tone={tone} style={styles.label}>
                {t(`sections.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  sidebar: { width: size.sidebar, backgroundColor: theme.card },
  links: { gap: 2, padding: space.gap },
  brand: { padding: space.sm, marginBottom: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: theme.tint.cyan },
  label: { flex: 1, fontWeight: '600' },
}));
