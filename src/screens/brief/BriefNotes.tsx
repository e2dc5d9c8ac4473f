import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { usePaged, type Paged } from '../../context/usePaged';
import { habitsIn } from '../../domain/scouting';
import { listMatchupNotes } from '../../services/matchups';
import { scoutedNotes, type NoteKind, type ScoutedNote } from '../../services/scouting';
import { space } from '../../styles/theme';
import { ShowMore } from '../players/ShowMore';
import { NoteLine, ReplayNoteLine, type Match } from './NoteLine';

interface SectionProps {
  title: string;
  more?: () => void;
  children: ReactNode;
}

function Section({ title, more, children }: SectionProps): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Column role="group" aria-label={title} gap={space.sm}>
      <SectionHeader title={title} />
      <RowCard>
        {children}
        {more && <ShowMore onPress={more} />}
      </RowCard>
    </Column>
  );
}

function useScouted(
  { gameId, player, theirId }: Match,
  kind: NoteKind,
  firstPage: number,
): Paged<ScoutedNote> {
  return usePaged(
    ['scouted', kind, gameId, player?.id, player?.handle, theirId],
    ['replays', 'replayNotes'],
    (db, limit) => scoutedNotes(db, gameId, { player, characterId: theirId }, kind, limit),
    firstPage,
  );
}

export function Habits({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { items, more } = useScouted(match, 'habits', 5);
  return (
    <Section title={t('brief.habits')} more={more}>
      {items?.map((note) => (
        <ReplayNoteLine key={note.id} match={match} note={note} />
      ))}
      {habitsIn(match.player?.notes ?? '').map((habit, at) => (
        <NoteLine key={at} match={match} icon="person-outline" tone="orange" text={habit} />
      ))}
    </Section>
  );
}

/** Replay notes that are not this opponent's own habits: missed punishes, drops and so on. */
export function ReplayLessons({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const { items, more } = useScouted(match, 'others', 3);
  return (
    <Section title={t('brief.fromReplays')} more={more}>
      {items?.map((note) => (
        <ReplayNoteLine key={note.id} tagged match={match} note={note} />
      ))}
    </Section>
  );
}

/** The newest notes on their character, written for mine or for no one in particular. */
export function MatchupNotes({
  match,
  opponentId,
}: {
  match: Match;
  opponentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { items, more } = usePaged(
    ['briefNotes', opponentId, match.myId],
    ['matchupNotes'],
    (db, limit) => listMatchupNotes(db, opponentId, { myCharacterId: match.myId, limit }),
    5,
  );
  return (
    <Section title={t('brief.matchupNotes')} more={more}>
      {items?.map(({ id, body }) => (
        <NoteLine key={id} match={match} icon="people-outline" text={body} />
      ))}
    </Section>
  );
}
