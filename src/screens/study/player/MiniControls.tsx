import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/textRoom';
import { Touchable } from '../../../components/Touchable';
import { usePlayer } from '../../../context/player';
import { closePlayer } from '../../../context/playerActions';
import { formatTimecode } from '../../../domain/timecode';
import type { Replay } from '../../../services/studyQueue';
import { BAR_TEXT_SCALE, radius, size, space } from '../../../styles/theme';
import { go } from '../../navigate';
import { PlayButton } from './PlayButton';

interface Props {
  replay: Replay;
  /** In a narrow column, beside YouTube's tall player. */
  stacked: boolean;
  notesOpen: boolean;
  onNotes: () => void;
}

export function MiniControls({ replay, stacked, notesOpen, onNotes }: Props): ReactElement {
  const { t } = useTranslation();
  const clock = usePlayer(({ failure, time }) => (failure ? null : formatTimecode(time)));
  const toggle = { label: t('replay.notes'), 'aria-expanded': notesOpen, onPress: onNotes };
  const notes = useIsNarrow() ? (
    <IconButton icon="create-outline" tone="cyan" {...toggle} />
  ) : (
    <Button compact kind="plain" style={styles.notes} {...toggle} />
  );
  return (
    <View style={stacked ? styles.column : styles.row}>
      <Touchable
        aria-label={t('video.expand', { title: replay.title })}
        style={styles.title}
        onPress={() => go('Replay', { id: replay.id })}
      >
        <Text
          variant={stacked ? 'label' : 'strong'}
          numberOfLines={stacked ? 3 : 1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {replay.title}
        </Text>
        <Text
          variant={clock ? 'monoSmall' : 'small'}
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {clock ?? t('video.unavailable')}
        </Text>
      </Touchable>
      {stacked && notes}
      <Inline gap={0} style={styles.buttons}>
        <PlayButton />
        {!stacked && notes}
        <IconButton icon="close" tone="muted" label={t('video.close')} onPress={closePlayer} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', marginLeft: space.xs },
  column: { alignSelf: 'stretch', width: '26%', minWidth: size.target * 2, marginLeft: space.xs },
  title: { flex: 1, paddingHorizontal: 6, borderRadius: radius.sm },
  buttons: { justifyContent: 'space-around' },
  notes: { paddingHorizontal: 6 },
});
