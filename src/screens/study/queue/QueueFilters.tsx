import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipChoice } from '../../../components/Chip';
import { REPLAY_STATUSES } from '../../../domain/records/study';
import type { QueueFilter } from '../../../services/studyQueue';
import { FilterSheet, type FilterKind } from './FilterSheet';

interface Props {
  gameId: string;
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}

export function QueueFilters({ gameId, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<FilterKind | null>(null);
  return (
    <>
      <ChipChoice
        wrap
        options={[undefined, ...REPLAY_STATUSES].map((value) => ({
          value,
          label: t(value ? `queue.statuses.${value}` : 'common.all'),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      >
        {(['player', 'character'] as const).map((kind) => {
          const chosen = filter[kind];
          return (
            <Chip
              key={kind}
              icon={chosen ? 'close' : 'filter'}
              label={chosen?.name ?? t(`queue.filterBy.${kind}`)}
              selected={chosen && true}
              onPress={() =>
                chosen ? onChange({ ...filter, [kind]: undefined }) : setChoosing(kind)
              }
            />
          );
        })}
      </ChipChoice>
      {choosing && (
        <FilterSheet
          gameId={gameId}
          kind={choosing}
          onChoose={(choice) => onChange({ ...filter, [choosing]: choice })}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
