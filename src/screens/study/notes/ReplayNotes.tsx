import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout';
import { useRecord } from '../../../context/live';
import { quickTagsOf } from '../../../domain/quickTags';
import type { ReplayNote } from '../../../services/replays';
import type { Replay } from '../../../services/studyQueue';
import { space } from '../../../styles/theme';
import { NoteButtons } from './NoteButtons';
import { NoteEditor, type NoteStart } from './NoteEditor';
import { NoteList } from './NoteList';
import { NoteMenu } from './NoteMenu';
import { OffshootSheet, type Offshoot } from './OffshootSheet';

interface Props {
  replay: Replay;
  /** The video's controls, where they share the notes' column. */
  controls?: ReactNode;
  /** Keeps the buttons in view. Otherwise they scroll with the notes. */
  pinned: boolean;
  /** Whether the note shortcuts are live. */
  keys: boolean;
}

/** The open replay's notes, and every way to add and change them. */
export function ReplayNotes({ replay, controls, pinned, keys }: Props): ReactElement | null {
  const game = useRecord('games', replay.gameId);
  const [writing, setWriting] = useState<NoteStart | null>(null);
  const [menuFor, setMenuFor] = useState<ReplayNote | null>(null);
  const [offshoot, setOffshoot] = useState<Offshoot | null>(null);
  if (!game) return null;

  const buttons = !writing && (
    <Column style={[pinned && styles.pinned, pinned && !controls && styles.first]}>
      {controls}
      <NoteButtons game={game} replay={replay} keys={keys} onWrite={setWriting} />
    </Column>
  );
  return (
    <>
      {pinned && buttons}
      {writing && (
        <NoteEditor
          key={writing.id}
          replay={replay}
          start={writing}
          quickTags={quickTagsOf(game)}
          keys={keys}
          onClose={() => setWriting(null)}
        />
      )}
      <NoteList
        replayId={replay.id}
        opponentCharacterId={replay.opponentCharacterId}
        myCharacterId={replay.myCharacterId}
        header={!pinned && buttons}
        onMenu={setMenuFor}
      />
      {menuFor && (
        <NoteMenu
          note={menuFor}
          onMake={setOffshoot}
          onEdit={() => setWriting(menuFor)}
          onClose={() => setMenuFor(null)}
        />
      )}
      {offshoot && (
        <OffshootSheet {...offshoot} replay={replay} onClose={() => setOffshoot(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.md },
  first: { paddingTop: space.gap },
});
