import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { usePlayer } from '../../../context/player';
import { seek, skip } from '../../../context/playerActions';
import { frameAt, SKIP_SEC, timelineMarks } from '../../../domain/replays/playback';
import { formatTimecode } from '../../../domain/timecode';
import { radius, size, space } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';
import { useReplayNotes } from '../notes/useReplayNotes';

const Marks = memo(function Marks({ replayId }: { replayId: string }): ReactElement[] {
  const styles = useStyles();
  const duration = usePlayer((player) => player.duration);
  return timelineMarks(useReplayNotes(replayId) ?? [], duration).map((percent) => (
    <View key={percent} style={[styles.mark, { left: `${percent}%` }]} />
  ));
});

/** The scrubber, marked with the notes and the loop. */
export function Timeline({ replayId }: { replayId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ready, time, duration, loop, playing, frameRate } = usePlayer();
  const track = useRef({ left: 0, width: 1 });
  const share = (seconds: number): `${number}%` =>
    `${duration ? Math.min(100, (seconds / duration) * 100) : 0}%`;
  const scrub = ({ nativeEvent }: GestureResponderEvent): void =>
    seek(((nativeEvent.pageX - track.current.left) / track.current.width) * duration);

  let caption = ready ? '' : t('video.loading');
  if (loop) {
    const start = formatTimecode(loop.start);
    caption = loop.end
      ? t('video.looping', { start, end: formatTimecode(loop.end) })
      : t('video.loopingFrom', { start });
  } else if (frameRate && !playing && time % 1 > 0) {
    caption = t('video.frame', { frame: frameAt(time % 1, frameRate) });
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('video.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(duration)}
        aria-valuenow={Math.floor(time)}
        aria-valuetext={formatTimecode(time)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          skip(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
        }
        style={styles.target}
        onLayout={(event) => (track.current.width = event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => duration > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          scrub(event);
        }}
        onResponderMove={scrub}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: share(time) }]} />
          {loop && (
            <View
              style={[
                styles.loop,
                { left: share(loop.start), width: share((loop.end ?? loop.start) - loop.start) },
              ]}
            />
          )}
          <Marks replayId={replayId} />
        </View>
      </View>
      <Inline style={styles.clocks}>
        <Text variant="monoSmall" tone="muted">
          {formatTimecode(time)}
        </Text>
        <Text variant="caption" tone={loop ? 'purple' : 'muted'} numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="monoSmall" tone="muted">
          {duration ? formatTimecode(duration) : '–:––'}
        </Text>
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  target: { height: size.target, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  track: {
    justifyContent: 'center',
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: theme.line,
    pointerEvents: 'none',
  },
  played: { height: '100%', borderRadius: radius.pill, backgroundColor: theme.primary },
  loop: {
    position: 'absolute',
    minWidth: 4,
    height: 19,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: theme.ink.purple,
  },
  mark: {
    position: 'absolute',
    width: 4,
    height: 13,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: theme.accent,
  },
  clocks: { justifyContent: 'space-between', marginTop: -space.gap, pointerEvents: 'none' },
}));
