import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { ROUTE_NAMES, ROUTES, tabOf, TABS, type RouteName, type TabName } from '../screens/routes';

const addresses = {
  screens: Object.fromEntries(ROUTE_NAMES.map((name) => [name, ROUTES[name].path])),
};

/** The screen at an address, or else Home. A parameter that is blank or repeated is dropped. */
function readAddress(path: string): { name: string; params?: object } {
  const { name = 'Home', params } = getStateFromPath(path, addresses)?.routes[0] ?? {};
  const texts = Object.entries(params ?? {}).filter(([, value]) => typeof value === 'string');
  return { name, params: params && Object.fromEntries(texts) };
}

/** An address names a screen and not a tab: any tab can show any screen. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['hitstop://'],
  getStateFromPath(path) {
    const { name, params } = readAddress(path);
    return { routes: [{ name: tabOf(name as RouteName), state: { routes: [{ name, params }] } }] };
  },
  getPathFromState(state) {
    const { name = 'Home', params } = findFocusedRoute(state) ?? {};
    if (!(name in TABS)) return getPathFromState({ routes: [{ name, params }] }, addresses);
    // A tab whose stack has not drawn yet.
    const { screen = TABS[name as TabName].sections[0], params: inner } = (params ?? {}) as {
      screen?: RouteName;
      params?: object;
    };
    return getPathFromState({ routes: [{ name: screen, params: inner }] }, addresses);
  },
};
