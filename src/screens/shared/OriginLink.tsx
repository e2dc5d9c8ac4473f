import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRecord } from '../../context/live';
import type { Origin } from '../../domain/records';
import { formatTimecode } from '../../domain/timecode';
import { radius, space } from '../../styles/theme';
import { go } from '../navigate';

/** Leads back to the replay second that a record was made from, while that replay exists. */
export function OriginLink({ origin }: { origin: Origin | null }): ReactElement | null {
  const { t } = useTranslation();
  const replay = useRecord('replays', origin?.replayId);
  if (!origin || !replay) return null;
  const time = formatTimecode(origin.timeSec);
  return (
    <Touchable
      aria-label={t('replay.watchAt', { title: replay.title, time })}
      style={styles.link}
      onPress={() => go('Replay', { id: replay.id, t: String(origin.timeSec) })}
    >
      <Badge icon="play" label={time} />
      <Text variant="small" tone="muted" numberOfLines={1}>
        {replay.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    maxWidth: '100%',
    borderRadius: radius.sm,
  },
});
