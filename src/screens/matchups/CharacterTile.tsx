import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { catchFocus } from '../../platform/useReturnFocus';
import { radius, space } from '../../styles/theme';
import { makeStyles, useTheme } from '../../styles/useTheme';
import { go } from '../navigate';
import { Monogram } from './Monogram';

interface Props {
  id: string;
  name: string;
  noteCount: number;
  isMain: boolean;
  selected: boolean;
}

/** A tile lights up with its first note, so the grid shows which matchups are still unstudied. */
export const CharacterTile = memo(function CharacterTile({
  id,
  name,
  noteCount,
  isMain,
  selected,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = useTheme();
  const notes = t('matchups.noteCount', { count: noteCount });
  return (
    <Touchable
      // Opening a matchup narrows the grid, which draws every tile anew.
      ref={selected ? catchFocus : undefined}
      aria-label={t(isMain ? 'matchups.mainTile' : 'matchups.tile', { name, notes })}
      aria-current={selected ? 'page' : undefined}
      style={[styles.tile, selected && styles.selected]}
      onPress={() => go('Matchups', { id })}
    >
      <Monogram name={name} lit={noteCount > 0} style={styles.portrait} />
      {isMain && (
        <View style={styles.main}>
          <Icon name="star" size={12} color={onFill} />
        </View>
      )}
      <Column gap={2} style={styles.words}>
        <Text variant="label" centered numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone={noteCount > 0 ? 'cyan' : 'muted'} centered>
          {notes}
        </Text>
      </Column>
    </Touchable>
  );
});

const useStyles = makeStyles((theme) => ({
  tile: {
    flexGrow: 1,
    borderRadius: radius.md,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  selected: { boxShadow: `0 0 0 3px ${theme.accent}` },
  portrait: { height: 76, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  main: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.accent,
  },
  words: { flexGrow: 1, justifyContent: 'center', padding: space.xs, paddingVertical: space.sm },
}));
