import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { usePageScroll } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { useCharacters, useMainCharacter } from '../../context/games';
import { useLive } from '../../context/live';
import { fold } from '../../domain/text';
import { useFontScale } from '../../platform/textSize';
import type { Character } from '../../services/characters';
import type { Game } from '../../services/games';
import { size, space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { CharacterTile } from './CharacterTile';

/** A roster this small needs no search, and is probably not finished. */
const SMALL_ROSTER = 6;

/** Near enough to bring a row into view. */
const ROW_HEIGHT = 136;

function useColumns(besidePane: boolean): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const roomy = useIsWide() && !besidePane;
  const room = besidePane ? size.listPane : width - (roomy ? size.sidebar : 0);
  return Math.max(1, Math.floor(room / ((roomy ? 150 : 116) * Math.sqrt(fontScale))));
}

interface Props {
  game: Game;
  openId?: string;
  onAdd: () => void;
}

export function RosterGrid({ game, openId, onAdd }: Props): ReactElement | null {
  const { t } = useTranslation();
  const scroll = usePageScroll(true);
  const columns = useColumns(!!openId);
  const roster = useCharacters(game.id);
  const main = useMainCharacter(game);
  const counts = useLive(['noteCounts', game.id], ['matchupNotes'], (db) =>
    db.totalsBy('matchupNotes', 'opponentCharacterId', { where: { gameId: game.id } }),
  );
  const [search, setSearch] = useState('');
  const list = useRef<FlatList<Character>>(null);
  if (!roster || !counts) return null;

  const small = roster.length <= SMALL_ROSTER && !search;
  const shown = roster.filter(({ name }) => fold(name).includes(fold(search)));
  const openRow = Math.floor(shown.findIndex(({ id }) => id === openId) / columns);
  // The grid narrows when a matchup opens beside it, which moves the chosen tile far down.
  const showOpenRow = (): void => {
    if (openRow > 1)
      list.current?.scrollToOffset({ offset: (openRow - 1) * ROW_HEIGHT, animated: false });
  };
  return (
    <FlatList
      key={columns}
      ref={list}
      {...scroll}
      data={shown}
      numColumns={columns}
      initialNumToRender={openRow + 7}
      onLayout={showOpenRow}
      windowSize={5}
      contentContainerStyle={[scroll.contentContainerStyle, styles.grid]}
      ListHeaderComponentStyle={styles.cell}
      ListHeaderComponent={
        small ? null : <SearchField label={t('roster.find')} value={search} onChange={setSearch} />
      }
      ListFooterComponent={
        small || shown.length === 0 ? (
          <EmptyState
            icon="people-outline"
            message={t(small ? 'roster.empty' : 'roster.noMatch')}
            action={{ label: t('roster.paste'), icon: 'clipboard-outline', onPress: onAdd }}
          />
        ) : null
      }
      renderItem={({ item: { id, name } }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <CharacterTile
            id={id}
            name={name}
            noteCount={counts[id] ?? 0}
            isMain={id === main?.id}
            selected={id === openId}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md - space.gap / 2 },
  cell: { paddingHorizontal: space.gap / 2, paddingBottom: space.gap },
});
