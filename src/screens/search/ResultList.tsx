import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { useGames } from '../../context/games';
import type { Quoted } from '../../services/hits';
import type { Searched } from '../../services/search/searchEverything';
import { space } from '../../styles/theme';
import { HitRow } from '../shared/HitRow';
import { MoveResult } from './MoveResult';
import type { Results } from './useSearch';

interface Props {
  results: Results;
  /** Narrows the results to one group or, without one, widens them again. */
  onNarrow: (only?: Searched) => void;
  onEndReached: () => void;
}

/** The first few results of every group, or all of one. */
export function ResultList({ results, onNarrow, onEndReached }: Props): ReactElement {
  const { t } = useTranslation();
  const otherGames = useGames()?.filter(({ id }) => id !== results.game?.id);
  const { groups, only, query } = results;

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
        onEndReached={groups[0]?.more ? onEndReached : undefined}
        header={
          <SectionHeader title={t(`searchAll.groups.${only}`)}>
            <Button
              compact
              kind="plain"
              label={t('searchAll.allResults')}
              onPress={() => onNarrow()}
            />
          </SectionHeader>
        }
      />
    );
  }
  return (
    <CardList
      separate
      keyboardDismissMode="on-drag"
      initialNumToRender={2}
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
                  onPress={() => onNarrow(id)}
                />
              )}
            </SectionHeader>
            <RowCard>{hits.map(row)}</RowCard>
          </Column>
        );
      }}
    />
  );
}
