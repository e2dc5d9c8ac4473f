import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowIcon, type IconName } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRecord } from '../../context/live';
import { tagLabel } from '../../domain/quickTags';
import { formatTimecode } from '../../domain/timecode';
import type { Profile } from '../../services/players';
import type { ScoutedNote } from '../../services/scouting';
import { radius, space, type Tone } from '../../styles/theme';
import { go } from '../navigate';
import { LiveText } from '../shared/LiveText';

/** The set that a brief is for. The two ids are characters. */
export interface Match {
  gameId: string;
  player?: Profile;
  theirId?: string;
  myId?: string;
}

interface Props {
  match: Match;
  icon: IconName;
  tone?: Tone;
  text: string;
  detail?: string;
  children?: ReactNode;
}

export function NoteLine({ match, icon, tone, text, detail, children }: Props): ReactElement {
  return (
    <Inline gap={space.gap} style={styles.line}>
      <RowIcon name={icon} tone={tone} />
      <Column grow gap={2}>
        <LiveText text={text} gameId={match.gameId} characterIds={[match.theirId, match.myId]} />
        {!!detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Inline>
  );
}

interface ReplayNoteProps {
  match: Match;
  note: ScoutedNote;
  /** Shows the tags, where the section's title does not already say them. */
  tagged?: boolean;
}

/** A replay note, with the way back to its second. One that is only a tag shows its replay's title. */
export function ReplayNoteLine({ match, note, tagged }: ReplayNoteProps): ReactElement {
  const { t } = useTranslation();
  const { replayId, replayTitle: title, timeSec } = note;
  // Either player may have used another character in the replay.
  const replay = useRecord('replays', replayId);
  const played = replay && {
    theirId: replay.opponentCharacterId ?? match.theirId,
    myId: replay.myCharacterId ?? match.myId,
  };
  const body = note.body.trim();
  const time = formatTimecode(timeSec);
  const tags = note.tags.map((tag) => `#${tagLabel(tag, t)}`).join(' ');
  return (
    <NoteLine
      match={{ gameId: match.gameId, ...played }}
      icon="film-outline"
      tone="purple"
      text={body || title}
      detail={tagged || !body ? tags : undefined}
    >
      <Touchable
        aria-label={t('replay.watchAt', { title, time })}
        style={styles.time}
        onPress={() => go('Replay', { id: replayId, t: String(timeSec) })}
      >
        <Badge label={time} />
      </Touchable>
    </NoteLine>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.gap },
  time: { alignItems: 'center', borderRadius: radius.sm },
});
