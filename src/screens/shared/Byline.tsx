import type { ReactElement } from 'react';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCharacters } from '../../context/games';

interface Props {
  gameId: string;
  characterId: string | null;
  tags: readonly string[];
}

/** The character that a note or a tech is for, and its tags. */
export function Byline({ gameId, characterId, tags }: Props): ReactElement | null {
  const character = useCharacters(gameId)?.find(({ id }) => id === characterId);
  if (!character && tags.length === 0) return null;
  return (
    <Inline wrap>
      {character && (
        <Text variant="label" tone="cyan">
          {character.name}
        </Text>
      )}
      {tags.map((tag) => (
        <Text key={tag} variant="small" tone="muted">
          {`#${tag}`}
        </Text>
      ))}
    </Inline>
  );
}
