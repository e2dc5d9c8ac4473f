import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLive } from '../../../context/live';
import { fold } from '../../../domain/text';
import { listCharacters } from '../../../services/characters';
import { playersInQueue, type FilterChoice } from '../../../services/studyQueue';

export type FilterKind = 'player' | 'character';

const MOST_SHOWN = 100;

interface Props {
  gameId: string;
  kind: FilterKind;
  onChoose: (choice: FilterChoice) => void;
  onClose: () => void;
}

/** Picks the player or the character to filter the queue by. */
export function FilterSheet({ gameId, kind, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const choices = useLive(['queueChoices', gameId, kind], ['replays', 'characters'], async (db) =>
    kind === 'player'
      ? playersInQueue(db, gameId)
      : (await listCharacters(db, gameId)).map(({ id, name }) => ({ name, values: [id] })),
  )?.filter(({ name }) => fold(name).includes(fold(search)));
  return (
    <Sheet title={t(`queue.filterBy.${kind}`)} onClose={onClose}>
      <SearchField label={t('queue.findName')} value={search} onChange={setSearch} />
      {choices?.length === 0 && <Text tone="muted">{t('queue.noNames')}</Text>}
      <ChipRow wrap>
        {choices?.slice(0, MOST_SHOWN).map((choice) => (
          <Chip
            key={choice.values[0]}
            label={choice.name}
            onPress={() => {
              onChoose(choice);
              onClose();
            }}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
