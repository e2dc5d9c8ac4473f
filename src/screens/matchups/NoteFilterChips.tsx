import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import type { NoteFilters } from './useMatchupNotes';

export function NoteFilterChips({ filters }: { filters: NoteFilters }): ReactElement | null {
  const { t } = useTranslation();
  const { tags, tag, characters, myCharacterId, choose } = filters;
  if (tags.length + characters.length === 0) return null;
  return (
    <ChipRow>
      {characters.map(({ id, name }) => (
        <Chip
          key={id}
          icon="person-outline"
          label={name}
          aria-label={t('matchups.playingAs', { name })}
          selected={id === myCharacterId}
          onPress={() => choose({ myCharacterId: id === myCharacterId ? undefined : id })}
        />
      ))}
      {tags.map((one) => (
        <Chip
          key={one}
          label={`#${one}`}
          selected={one === tag}
          onPress={() => choose({ tag: one === tag ? undefined : one })}
        />
      ))}
    </ChipRow>
  );
}
