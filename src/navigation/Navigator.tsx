import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FloatingHeight } from '../components/Page';
import { useChrome } from '../context/chrome';
import { navigationRef } from '../screens/navigate';
import { ROUTES, TAB_NAMES, type RouteName } from '../screens/routes';
import { makeStyles, useIsWide, useTheme } from '../styles/useTheme';
import { linking } from './linking';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { dark, page } = useTheme();
  const floatingHeight = useChrome((chrome) => chrome.floatingHeight);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
  const titleOf = (name = ''): string =>
    `${t(`sections.${ROUTES[name as RouteName]?.section ?? 'Home'}`)} · Hitstop`;

  return (
    <FloatingHeight value={floatingHeight}>
      <SafeAreaView edges={['left', 'right']} style={styles.window}>
        <NavigationContainer
          ref={navigationRef}
          linking={linking}
          theme={theme}
          documentTitle={{ formatter: (_, route) => titleOf(route?.name) }}
        >
          <Tab.Navigator
            backBehavior="fullHistory"
            tabBar={(props) => (wide ? <Sidebar {...props} /> : <TabBar {...props} />)}
            screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
          >
            {TAB_NAMES.map((name) => (
              <Tab.Screen key={name} name={name} component={TabStack} />
            ))}
          </Tab.Navigator>
        </NavigationContainer>
      </SafeAreaView>
    </FloatingHeight>
  );
}

const useStyles = makeStyles((theme) => ({ window: { flex: 1, backgroundColor: theme.page } }));
