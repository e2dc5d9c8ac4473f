import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipChoice } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { useFormat } from '../../../context/useFormat';
import type { Safety } from '../../../domain/frames/safety';
import type { Game } from '../../../services/games';
import { space } from '../../../styles/theme';
import { ImportNotices } from '../ImportNotices';

export interface Filters {
  query: string;
  safety: Safety | null;
}

interface Props {
  game: Game;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export const TableFilters = memo(function TableFilters({
  game,
  filters,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const limit = useFormat().signed(game.safeLimit);
  return (
    <Column style={styles.filters}>
      <ImportNotices game={game} />
      <SearchField
        label={t('frames.search')}
        value={filters.query}
        onChange={(query) => onChange({ ...filters, query })}
      />
      <ChipChoice
        options={[
          { value: null, label: t('common.all') },
          ...(['safe', 'unsafe', 'unknown'] as const).map((value) => ({
            value,
            label: t(`frames.filters.${value}`, { limit }),
          })),
        ]}
        value={filters.safety}
        onChange={(safety) => onChange({ ...filters, safety })}
      />
    </Column>
  );
});

const styles = StyleSheet.create({ filters: { marginBottom: space.gap } });
