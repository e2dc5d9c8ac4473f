import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { fold } from '../../domain/text';
import type { Character } from '../../services/characters';
import type { Game } from '../../services/games';
import { useIsWide } from '../../styles/useTheme';
import { go } from '../navigate';
import { CharacterRow } from './CharacterRow';
import { importAction } from './importAction';
import { ImportNotices } from './ImportNotices';

const SEARCH_FROM = 8;

export interface CastMember extends Character {
  moveCount: number;
  isMain: boolean;
}

interface Props {
  game: Game;
  cast: readonly CastMember[] | undefined;
  /** The character whose table a wide screen shows beside the list. */
  openId?: string;
  onAddMove: () => void;
  /** Left out while the game has no moves. */
  onExport?: () => void;
}

export function CharacterList({ game, cast, openId, onAddMove, onExport }: Props): ReactElement {
  const { t } = useTranslation();
  const besideTable = useIsWide() && !!openId;
  const [query, setQuery] = useState('');
  const wanted = fold(query);
  const found = wanted ? cast?.filter(({ name }) => fold(name).includes(wanted)) : cast;

  const header = cast && (
    <>
      {!besideTable && <ImportNotices game={game} />}
      {!besideTable && !onExport && (
        <EmptyState icon="grid-outline" message={t('frames.empty')} action={importAction(t)} />
      )}
      {cast.length >= SEARCH_FROM && (
        <SearchField
          label={t('frames.findCharacter')}
          value={query}
          onChange={setQuery}
          onSubmitEditing={() => found?.[0] && go('Frames', { id: found[0].id })}
        />
      )}
    </>
  );
  const footer = cast && (
    <>
      {!besideTable && (
        <Button kind="plain" icon="add" label={t('frames.addMove')} onPress={onAddMove} />
      )}
      {onExport && (
        <Button
          kind="plain"
          icon="share-outline"
          label={t('frames.exportGame')}
          onPress={onExport}
        />
      )}
    </>
  );

  return (
    <CardList
      items={found}
      header={besideTable && (cast?.length ?? 0) < SEARCH_FROM ? null : header}
      footer={footer}
      empty={
        wanted ? (
          <EmptyState
            icon="search"
            tone="muted"
            message={t('frames.noCharacter')}
            action={{ label: t('frames.showAll'), onPress: () => setQuery('') }}
          />
        ) : undefined
      }
      renderRow={({ id, name, moveCount, isMain }) => (
        <CharacterRow
          id={id}
          name={name}
          moveCount={moveCount}
          isMain={isMain}
          selected={besideTable && id === openId}
        />
      )}
    />
  );
}
