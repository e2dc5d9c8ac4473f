import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePlayer } from '../../context/player';
import { useFontScale } from '../../platform/textSize';
import type { Replay } from '../../services/studyQueue';
import { space } from '../../styles/theme';
import { ReplayNotes } from './notes/ReplayNotes';
import { deskLayout } from './player/deskLayout';
import { NoPicture } from './player/NoPicture';
import { Stage } from './player/Stage';
import { Timeline } from './player/Timeline';
import { Transport } from './player/Transport';
import { useHasPicture } from './player/useHasPicture';

/** The video and its controls, above the notes or beside them. */
export function ReplayDesk({ replay }: { replay: Replay }): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const window = useWindowDimensions();
  const [room, setRoom] = useState<{ width: number; height: number }>();
  const hasPicture = useHasPicture(replay);
  const steps = usePlayer((player) => !!player.frameRate);
  const { width, height } = room ?? window;
  const { notesWidth, videoHeight, roomy } = deskLayout(width, height, useFontScale());
  const beside = notesWidth !== null;

  const timeline = <Timeline replayId={replay.id} />;
  const withNotes = hasPicture && !(beside && roomy) && (
    <Column gap={space.xs}>
      {!beside && timeline}
      <Transport />
    </Column>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, beside && styles.beside, !room && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View style={beside && styles.videoPane}>
        <Stage height={videoHeight} rounded={beside}>
          {!hasPicture && <NoPicture replay={replay} />}
        </Stage>
        {hasPicture && beside && (
          <Column gap={space.sm}>
            {timeline}
            {roomy && <Transport />}
            {roomy && Platform.OS === 'web' && (
              <Text variant="small" tone="muted" centered>
                {t(steps ? 'replay.keys.summaryWithFrames' : 'replay.keys.summary')}
              </Text>
            )}
          </Column>
        )}
      </View>
      <View style={beside ? [styles.notesPane, { width: notesWidth }] : styles.fill}>
        <ReplayNotes replay={replay} controls={withNotes} pinned={roomy} keys={focused} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unmeasured: { opacity: 0 },
  beside: { flexDirection: 'row' },
  videoPane: { flex: 1, paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.sm },
  notesPane: { marginTop: -space.xs },
});
