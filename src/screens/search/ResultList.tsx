import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { useGames } from '../../context/games';
import type { Quoted } from '../../services/hits';
import { space } from '../../styles/theme';
import { HitRow } from '../shared/HitRow';
import { MoveResult } from './MoveResult';
import { EVERY_GROUP, type Extent, type Results } from './useSearch';

const PAGE = 50;

interface Props {
  results: Results;
  onExtend: (extent: Extent) => void;
}

/** The first few results of every group, or all of one. A keystroke does not redraw them. */
export const ResultList = memo(function ResultList({ results, onExtend }: Props): ReactElement {
  const { t } = useTranslation();
  const otherGames = useGames()?.filter(({ id }) => id !== results.game?.id);
  const { groups, only, query, limit } = results;

  const row = (found: Quoted): ReactElement => {
    const game = otherGames?.find(
      ({ id }) => 'gameId' in found.record && id === found.record.gameId,
    );
    const hit = { ...found, place: [found.place, game?.name].filter(Boolean).join(' · ') };
    return hit.type === 'moveRows' ? (
      <MoveResult key={hit.id} hit={hit} query={query} />
    ) : (
      <HitRow key={hit.id} hit={hit} />
    );
  };

  if (only) {
    return (
      <CardList
        key={only}
        keyboardDismissMode="on-drag"
        items={groups[0]?.hits}
        renderRow={row}
        onEndReached={groups[0]?.more ? () => onExtend({ only, limit: limit * 2 }) : undefined}
        header={
          <SectionHeader title={t(`searchAll.groups.${only}`)}>
            <Button
              compact
              kind="plain"
              label={t('searchAll.allResults')}
              onPress={() => onExtend(EVERY_GROUP)}
            />
          </SectionHeader>
        }
      />
    );
  }
  return (
    <CardList
      key={query}
      separate
      keyboardDismissMode="on-drag"
      initialNumToRender={groups[0]?.more ? 1 : 2}
      maxToRenderPerBatch={2}
      items={groups}
      renderRow={({ id, hits, more }) => {
        const group = t(`searchAll.groups.${id}`);
        return (
          <Column role="group" aria-label={group} gap={space.xs}>
            <SectionHeader title={group}>
              {more && (
                <Button
                  compact
                  kind="plain"
                  label={t('searchAll.seeAll')}
                  aria-label={t('searchAll.seeAllOf', { group })}
                  onPress={() => onExtend({ only: id, limit: PAGE })}
                />
              )}
            </SectionHeader>
            <RowCard>{hits.map(row)}</RowCard>
          </Column>
        );
      }}
    />
  );
});
