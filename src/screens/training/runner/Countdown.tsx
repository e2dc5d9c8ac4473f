import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatTimecode } from '../../../domain/timecode';

/** The width of a monospaced digit and the height of its line, over the font's size. */
const DIGIT_WIDTH = 0.62;
const LINE_HEIGHT = 1.15;
const LAST_SECONDS = 10;

interface Props {
  secondsLeft: number;
  /** The step's length. The digits are sized for it, so they do not jump as the time runs down. */
  seconds: number;
  paused: boolean;
}

/** The time left, as large as the room allows. */
export function Countdown({ secondsLeft, seconds, paused }: Props): ReactElement {
  const [room, setRoom] = useState({ width: 240, height: 120 });
  const digits = formatTimecode(seconds).length;
  const fontSize = Math.min(room.width / (digits * DIGIT_WIDTH), room.height / LINE_HEIGHT);
  const ending = secondsLeft <= LAST_SECONDS ? 'orange' : undefined;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View style={styles.middle}>
        <Text
          role="timer"
          variant="mono"
          tone={paused ? 'muted' : ending}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
        >
          {formatTimecode(secondsLeft)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 120 },
  // Out of the flow, so that the digits do not stretch the room that they are measured by.
  middle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
