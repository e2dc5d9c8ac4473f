import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useRoute,
} from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { size } from '../styles/theme';
import { isFront, ROUTES, tabOf, type RouteName, type Routes } from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

type ParamsOf<Name extends RouteName> =
  Record<string, never> extends Routes[Name] ? [params?: Routes[Name]] : [params: Routes[Name]];

function whereAmI(): { tab?: string; depth: number; name: RouteName; params: object } {
  const tabs = navigationRef.getRootState();
  const tab = tabs?.routes[tabs.index];
  const route = navigationRef.getCurrentRoute();
  return {
    tab: tab?.name,
    depth: tab?.state?.index ?? 0,
    name: (route?.name ?? 'Home') as RouteName,
    params: route?.params ?? {},
  };
}

const hasPanes = (name: RouteName): boolean =>
  ROUTES[name].section === name && Dimensions.get('window').width >= size.wide;

/**
 * Opens a screen from anywhere. A section opens in its own tab. Anything else opens on top of the
 * current screen, so that Back returns there; on a wide screen a list swaps its detail in place.
 */
export function go<Name extends RouteName>(name: Name, ...[given]: ParamsOf<Name>): void {
  const params: object = given ?? {};
  const here = whereAmI();
  if (here.name === name && shallow(here.params, params)) return;
  if (here.name === name && hasPanes(name)) {
    navigationRef.dispatch(CommonActions.replaceParams(params));
  } else if (isFront(name, params) && here.tab !== tabOf(name)) {
    navigationRef.dispatch(CommonActions.navigate(tabOf(name), { screen: name, params }));
  } else {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Makes a second move after `go`. Two at once would share one entry in a browser's history. */
export function onArrival(move: () => void): void {
  const stop = navigationRef.addListener('state', () => {
    stop();
    setTimeout(move);
  });
}

/** Leaves the current screen or detail pane. Opened by its address, it gives way to its section. */
export function goBack(): void {
  const { name, params, depth } = whereAmI();
  const { section } = ROUTES[name];
  if (isFront(name, params)) return;
  if (hasPanes(name)) go(section);
  else navigationRef.dispatch(depth > 0 ? StackActions.pop() : StackActions.replace(section));
}

export function useParams<Name extends RouteName>(): Routes[Name] {
  return (useRoute().params ?? {}) as Routes[Name];
}
