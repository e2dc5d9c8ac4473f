import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { setActiveGame, useActiveGame, useGames } from '../../context/games';
import { BAR_TEXT_SCALE, radius, space } from '../../styles/theme';
import { makeStyles, useIsWide, useTheme } from '../../styles/useTheme';
import { go } from '../navigate';
import type { Section } from '../routes';

const MOST_CHIPS = 3;

/** The game switcher in a section's header: chips where they fit, otherwise a menu. */
export function GameMenu({ section }: { section: Section }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onHeader } = useTheme();
  const wide = useIsWide();
  const games = useGames() ?? [];
  const active = useActiveGame();
  const [open, setOpen] = useState(false);
  if (!active) return null;

  const choose = (id: string): void => {
    // Closes a detail pane, which shows a record of the game being left.
    go(section);
    setActiveGame(id);
  };
  if (wide && games.length <= MOST_CHIPS) {
    return (
      <View style={styles.chips}>
        <ChipChoice
          options={games.map(({ id, name }) => ({ value: id, label: name }))}
          value={active.id}
          onChange={choose}
        />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('games.switchFrom', { name: active.name })}
        style={styles.pill}
        onPress={() => setOpen(true)}
      >
        <Text
          variant="label"
          color={onHeader}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {active.name}
        </Text>
        <Icon name="caret-down" size={12} color={onHeader} />
      </Touchable>
      {open && (
        <MenuSheet
          title={t('games.switch')}
          onClose={() => setOpen(false)}
          actions={games.map(({ id, name }) => ({
            label: name,
            icon: id === active.id ? 'checkmark' : 'game-controller-outline',
            tone: id === active.id ? 'orange' : 'cyan',
            onPress: () => choose(id),
          }))}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  chips: { flexShrink: 1, marginRight: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '38%',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
}));
