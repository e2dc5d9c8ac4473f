import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lazyPart } from '../../../components/lazyPart';
import { useAimedTap } from '../../../components/useAimedTap';
import { useChrome } from '../../../context/chrome';
import { useRecord } from '../../../context/live';
import { usePlayer, type Session } from '../../../context/player';
import { closePlayer, togglePlay } from '../../../context/playerActions';
import { linkOf } from '../../../domain/replays/videoLink';
import { EMBED_MIN_SIZE } from '../../../domain/replays/youTubeEmbed';
import { radius, space } from '../../../styles/theme';
import { makeStyles, useIsSideways } from '../../../styles/useTheme';
import { NotesPanel } from '../notes/NotesPanel';
import { MiniControls } from './MiniControls';
import { Picture } from './Picture';
import { useKeptProgress } from './useKeptProgress';

const SwipeBar = lazyPart(async () => (await import('../../../components/gestures')).SwipeBar);

/**
 * The video, over Replay Study's stage or in the mini player. It is one view, restyled: moving it
 * to another parent would stop and rewind it.
 */
export function Player({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const low = useIsSideways();
  const replay = useRecord('replays', session.replayId);
  const stage = usePlayer((player) => player.stage);
  const failed = usePlayer((player) => !!player.failure);
  const tabBarHeight = useChrome((chrome) => chrome.tabBarHeight);
  const [barHeight, setBarHeight] = useState(0);
  const [notesOpen, setNotesOpen] = useState(false);
  if (stage && notesOpen) setNotesOpen(false);

  const margin = tabBarHeight ? space.sm : space.md;
  const below = margin + (tabBarHeight ? 0 : insets.bottom);
  const floatingHeight = stage ? 0 : barHeight + below;
  useEffect(() => {
    useChrome.setState({ floatingHeight });
    return () => useChrome.setState({ floatingHeight: 0 });
  }, [floatingHeight]);
  useEffect(() => {
    if (replay === null) closePlayer();
  }, [replay]);
  useKeptProgress(session, replay?.startSec);
  const tapPicture = useAimedTap(togglePlay);

  const link = linkOf(session);
  if (!replay || link?.kind === 'twitch' || (failed && stage)) return null;
  const embed = link?.kind === 'youtube';
  const margins = {
    paddingTop: insets.top + margin,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    paddingBottom: tabBarHeight + below,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.dock, low && styles.lowDock, !stage && margins]}>
      {notesOpen && <NotesPanel replay={replay} onClose={() => setNotesOpen(false)} />}
      <SwipeBar
        enabled={!stage}
        style={
          stage
            ? [styles.staged, stage.frame ?? styles.unplaced]
            : [styles.floating, low && styles.beside]
        }
        onDismiss={closePlayer}
      >
        <View
          role="region"
          aria-label={t(stage ? 'video.label' : 'video.miniPlayer')}
          style={stage ? styles.fill : styles.bar}
          onLayout={(event) => !stage && setBarHeight(event.nativeEvent.layout.height)}
        >
          <View
            style={[
              styles.picture,
              stage ? styles.fill : embed ? styles.embed : styles.thumbnail,
              !!stage?.frame?.left && styles.inset,
            ]}
          >
            {!failed && <Picture session={session} link={link} label={replay.title} />}
            {!!stage && !embed && (
              <Pressable
                accessible={false}
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={tapPicture}
              />
            )}
          </View>
          {!stage && (
            <MiniControls
              replay={replay}
              stacked={embed}
              notesOpen={notesOpen}
              onNotes={() => setNotesOpen(!notesOpen)}
            />
          )}
        </View>
      </SwipeBar>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  dock: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  lowDock: { flexDirection: 'row' },
  staged: { position: 'absolute' },
  unplaced: { opacity: 0 },
  floating: { width: '100%', maxWidth: 480 },
  beside: { width: 330 },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: theme.card,
    boxShadow: theme.raisedShadow,
  },
  picture: { overflow: 'hidden', backgroundColor: theme.video },
  inset: { borderRadius: radius.md },
  thumbnail: { width: 80, maxWidth: '22%', height: 45, borderRadius: radius.sm },
  embed: { flex: 1, minWidth: EMBED_MIN_SIZE, height: EMBED_MIN_SIZE, borderRadius: radius.sm },
}));
