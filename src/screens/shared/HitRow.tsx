import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Excerpt } from '../../components/Excerpt';
import { Icon, RowIcon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import type { RecordType } from '../../domain/records';
import { formatTimecode } from '../../domain/timecode';
import type { Quoted } from '../../services/hits';
import type { Tone } from '../../styles/theme';
import { openRecord } from './openRecord';

const LOOKS: Partial<Record<RecordType, [IconName, Tone]>> = {
  characters: ['people-outline', 'cyan'],
  matchupNotes: ['people-outline', 'cyan'],
  notebooks: ['book-outline', 'cyan'],
  techs: ['flash-outline', 'orange'],
  replays: ['film-outline', 'purple'],
  replayNotes: ['film-outline', 'purple'],
  playerProfiles: ['person-outline', 'orange'],
  rankEntries: ['trending-up-outline', 'cyan'],
  focusItems: ['flag-outline', 'orange'],
  drills: ['barbell-outline', 'good'],
  plans: ['timer-outline', 'good'],
  quizzes: ['albums-outline', 'purple'],
  quizCards: ['help-circle-outline', 'purple'],
};

/** A found record: where it is, and the words that matched. It opens in place. */
export function HitRow({ hit }: { hit: Quoted }): ReactElement {
  const { type, record, place, excerpt } = hit;
  const [icon, tone] = LOOKS[type] ?? ['document-text-outline', 'cyan'];
  return (
    <RowButton onPress={() => openRecord(type, record)}>
      <RowIcon name={icon} tone={tone} />
      <Column grow gap={2}>
        {!!place && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {place}
          </Text>
        )}
        <Excerpt parts={excerpt} />
      </Column>
      {'timeSec' in record ? (
        <Badge label={formatTimecode(record.timeSec)} />
      ) : (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </RowButton>
  );
}
