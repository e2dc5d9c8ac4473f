import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import type { Action } from '../../components/MenuSheet';
import { Tabs } from '../../components/Tabs';
import { useWrite } from '../../context/actions';
import { useMainCharacter } from '../../context/games';
import { showToast } from '../../context/toasts';
import { useStore } from '../../context/workspace';
import type { Character } from '../../services/characters';
import type { Game } from '../../services/games';
import { matchupAsMarkdown } from '../../services/matchupExport';
import { FrameQuizButton } from '../moves/FrameQuizButton';
import { StarredPunishes } from '../moves/StarredPunishes';
import { exportMarkdown } from '../shared/exportMarkdown';
import { Screen } from '../shared/Screen';
import { useEditing } from '../shared/useEditing';
import { DeleteCharacterSheet } from './DeleteCharacterSheet';
import { MatchupCard } from './MatchupCard';
import { MatchupNoteSheet } from './MatchupNoteSheet';
import { NoteCard } from './NoteCard';
import { NoteFilterChips } from './NoteFilterChips';
import { RenameCharacterSheet } from './RenameCharacterSheet';
import { useMatchupNotes } from './useMatchupNotes';

const PARTS = ['notes', 'punishes'] as const;

interface Props {
  game: Game;
  opponent: Character;
  noteId?: string;
}

export function MatchupScreen({ game, opponent, noteId }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const write = useWrite();
  const { id, gameId, name } = opponent;
  const isMain = useMainCharacter(game)?.id === id;
  const { items, more, filters } = useMatchupNotes(opponent, noteId);
  const [part, setPart] = useState<(typeof PARTS)[number]>('notes');
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const writing = useEditing(items);

  const addNote: Action = {
    icon: 'add',
    label: t('matchups.addNote'),
    onPress: writing.add,
  };
  const showAll = (): void => filters.choose({ tag: undefined, myCharacterId: undefined });
  const makeMain: Action = {
    icon: 'star-outline',
    tone: 'orange',
    label: t('roster.makeMain'),
    onPress: () =>
      write((tx) => tx.update('games', gameId, { mainCharacter: name }), {
        onDone: () => showToast(t('roster.nowMain', { name })),
      }),
  };
  const menu: Action[] = [
    exportMarkdown(name, () => matchupAsMarkdown(store, opponent)),
    ...(isMain ? [] : [makeMain]),
    { icon: 'create-outline', label: t('roster.rename'), onPress: () => setSheet('rename') },
    {
      icon: 'trash-outline',
      tone: 'bad',
      label: t('roster.delete'),
      onPress: () => setSheet('delete'),
    },
  ];

  const notesHead =
    items?.length === 0 && !filters.tag ? (
      <EmptyState icon="create-outline" message={t('matchups.empty', { name })} action={addNote} />
    ) : (
      <>
        <Button {...addNote} />
        <NoteFilterChips filters={filters} />
        {items?.length === 0 && (
          <EmptyState
            icon="funnel-outline"
            message={t('matchups.noMatch')}
            action={{ kind: 'secondary', label: t('matchups.showAll'), onPress: showAll }}
          />
        )}
      </>
    );

  return (
    <Screen title={name} menu={menu}>
      <CardList
        separate
        items={part === 'notes' ? items : []}
        onEndReached={more}
        header={
          <>
            <MatchupCard opponent={opponent}>
              <Tabs
                options={PARTS.map((value) => ({ value, label: t(`matchups.parts.${value}`) }))}
                value={part}
                onChange={setPart}
              />
            </MatchupCard>
            {part === 'notes' && items && notesHead}
            {part === 'punishes' && (
              <>
                <StarredPunishes game={game} opponentId={id} />
                <FrameQuizButton game={game} opponentId={id} />
              </>
            )}
          </>
        }
        renderRow={(note) => (
          <NoteCard note={note} marked={note.id === noteId} onEdit={() => writing.edit(note)} />
        )}
      />
      {writing.open && (
        <MatchupNoteSheet
          gameId={gameId}
          opponentId={id}
          myCharacterId={filters.myCharacterId}
          note={writing.item}
          onSaved={() => !writing.item && showAll()}
          onClose={writing.close}
        />
      )}
      {sheet === 'rename' && (
        <RenameCharacterSheet character={opponent} onClose={() => setSheet(null)} />
      )}
      {sheet === 'delete' && (
        <DeleteCharacterSheet character={opponent} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
