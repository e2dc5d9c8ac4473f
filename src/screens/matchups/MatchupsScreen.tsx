import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../context/live';
import { useParams } from '../navigate';
import { SplitScreen } from '../shared/SplitScreen';
import { WithGame } from '../shared/WithGame';
import { WithRecord } from '../shared/WithRecord';
import { MatchupScreen } from './MatchupScreen';
import { RosterGrid } from './RosterGrid';
import { RosterSheet } from './RosterSheet';

export function MatchupsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: askedId, noteId } = useParams<'Matchups'>();
  // Sync may merge the open character into a namesake, who then has the notes.
  const id = useRecord('characters', askedId)?.sameAs ?? askedId;
  const [adding, setAdding] = useState(false);
  const title = t('sections.Matchups');
  return (
    <WithGame title={title}>
      {(game) => (
        <SplitScreen
          title={title}
          actions={[{ icon: 'add', label: t('roster.add'), onPress: () => setAdding(true) }]}
          detail={
            id ? (
              <WithRecord type="characters" id={id}>
                {(opponent) => (
                  <MatchupScreen key={noteId} game={game} opponent={opponent} noteId={noteId} />
                )}
              </WithRecord>
            ) : null
          }
        >
          <RosterGrid game={game} openId={id} onAdd={() => setAdding(true)} />
          {adding && <RosterSheet gameId={game.id} onClose={() => setAdding(false)} />}
        </SplitScreen>
      )}
    </WithGame>
  );
}
