import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, type View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFontScale } from '../../../platform/textSize';
import { useDismissKey } from '../../../platform/useDismissKey';
import { useReturnFocus } from '../../../platform/useReturnFocus';
import type { Replay } from '../../../services/studyQueue';
import { radius, space } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';
import { navigationRef } from '../../navigate';
import { ReplayNotes } from './ReplayNotes';

const PINNED_HEIGHT = 400;

/** The mini player's notes. It is no modal sheet, whose backdrop would cover the video. */
export function NotesPanel({
  replay,
  onClose,
}: {
  replay: Replay;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const [height, setHeight] = useState(Infinity);
  const closeButton = useRef<View>(null);
  useReturnFocus();
  useDismissKey(onClose);
  useEffect(() => closeButton.current?.focus(), []);
  useEffect(() => navigationRef.addListener('state', onClose), [onClose]);
  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-label={t('replay.notesOn', { title: replay.title })}
      behavior="padding"
      style={styles.panel}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Inline style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {replay.title}
        </Text>
        <IconButton ref={closeButton} icon="close" label={t('common.close')} onPress={onClose} />
      </Inline>
      <ReplayNotes keys replay={replay} pinned={height >= PINNED_HEIGHT * fontScale} />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((theme) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    height: '100%',
    maxHeight: 560,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.page,
    boxShadow: theme.raisedShadow,
  },
  head: {
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: theme.card,
  },
  title: { flex: 1 },
}));
