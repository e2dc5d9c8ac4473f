import { useRoute } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tabs } from '../../components/Tabs';
import { makeStyles, useIsWide } from '../../styles/useTheme';
import { space } from '../../styles/theme';
import { go, goBack } from '../navigate';
import { isFront, sectionsOf, tabOf, type RouteName, type Section } from '../routes';
import { GameMenu } from './GameMenu';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { SearchBox } from './SearchBox';

/** True inside the detail pane of a wide `SplitScreen`. */
export const InPane = createContext(false);

export interface ScreenProps extends Pick<
  HeaderProps,
  'title' | 'actions' | 'menu' | 'onTitlePress' | 'large'
> {
  /** For a section that shows no one game's records, and so needs no game switcher. */
  anyGame?: boolean;
  /** Puts a search box in the header of a wide screen. */
  searchBox?: boolean;
  children?: ReactNode;
}

/** A screen's frame. A section gets the game switcher and its siblings' tabs; the rest get Back. */
export function Screen({ anyGame, searchBox, children, ...header }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const inPane = useContext(InPane);
  const route = useRoute();
  const name = route.name as RouteName;
  // A wide section stays a section while its pane is open.
  const front = !inPane && isFront(name, wide ? {} : route.params);
  const siblings = sectionsOf(tabOf(name));

  return (
    <View
      role={inPane ? undefined : 'main'}
      style={[styles.screen, wide && !inPane && styles.wide]}
    >
      <ScreenHeader {...header} inPane={inPane} onBack={front || inPane ? undefined : goBack}>
        {front && !anyGame && <GameMenu section={name as Section} />}
        {searchBox && wide && <SearchBox />}
      </ScreenHeader>
      {front && !wide && siblings.length > 1 && (
        <Tabs
          options={siblings.map((value) => ({
            value,
            label: t(`sections.${value === 'Players' ? 'PlayersShort' : value}`),
          }))}
          value={name as Section}
          onChange={(section) => go(section)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  wide: { paddingHorizontal: space.sm },
}));
