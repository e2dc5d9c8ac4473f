import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { isFront, ROUTE_NAMES, TABS, type Routes, type TabName } from '../screens/routes';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();
const SCREENS_KEPT = 3;

/** History can grow long, so screens far below the top give up their content until Back nears them. */
function NearTop({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const buried = useNavigationState((stack) =>
    stack.routes.slice(0, -SCREENS_KEPT).some((route) => route.key === key),
  );
  return buried ? null : children;
}

/** One tab's stack. */
export function TabStack(): ReactElement {
  const tab = useRoute().name as TabName;
  // A browser would otherwise let the keyboard reach the tabs behind this one.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <Stack.Navigator
        initialRouteName={TABS[tab].sections[0]}
        screenLayout={({ children }) => <NearTop>{children}</NearTop>}
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(isFront(route.name, route.params) && { animation: 'none', gestureEnabled: false }),
        })}
      >
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name]} />
        ))}
      </Stack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
