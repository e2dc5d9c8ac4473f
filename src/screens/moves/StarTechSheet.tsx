import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useList } from '../../context/live';
import type { Character } from '../../services/characters';
import type { Answer } from '../../services/punishStars';
import { space } from '../../styles/theme';
import { go } from '../navigate';

const MOST_ROWS = 40;

interface Props {
  character: Character;
  renderRow: (tech: Answer) => ReactElement;
  onClose: () => void;
}

/** A character's saved tech, and tech for anyone, to star as a punish. */
export function StarTechSheet({ character, renderRow, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [matching, setMatching] = useState('');
  const where = { gameId: character.gameId, characterId: [character.id, null] };
  const techs = useList('techs', { where, matching, limit: MOST_ROWS }, { keepPrevious: true });
  const openLibrary = (): void => {
    onClose();
    go('Tech');
  };
  return (
    <Sheet
      title={t('punishes.starTech')}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}
    >
      <SearchField label={t('punishes.searchTech')} value={matching} onChange={setMatching} />
      <View style={styles.rows}>{techs?.map(renderRow)}</View>
      {techs?.length === MOST_ROWS && (
        <Text variant="small" tone="muted">
          {t('punishes.moreTech')}
        </Text>
      )}
      {techs?.length === 0 && (
        <EmptyState
          icon="flash-outline"
          tone="orange"
          message={t('punishes.noTech')}
          action={{ kind: 'secondary', label: t('sections.Tech'), onPress: openLibrary }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
