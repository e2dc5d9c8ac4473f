import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOUBLE_TAP_MS } from '../config/timing';
import { radius, space } from '../styles/theme';
import { makeStyles, useIsWide } from '../styles/useTheme';
import { useReturnFocus } from '../platform/useReturnFocus';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { useSheetTurn } from './openSheets';
import { SheetToast } from './SheetToast';
import { Text } from './Text';
import { useAimedTap } from './useAimedTap';

interface Props {
  title: string;
  /** Left out, the sheet cannot be dismissed. */
  onClose?: () => void;
  /** Buttons that stay in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen that Back leaves may stay mounted, and its sheet must not hang over the next one. */
function useCloseWithScreen(onClose: Props['onClose']): void {
  const screen = useContext(NavigationContext);
  useEffect(() => onClose && screen?.addListener('blur', () => onClose()), [screen, onClose]);
}

/** A dialog: a bottom sheet on phones, centred on wide screens. It shows while it is mounted. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const visible = useSheetTurn();
  useReturnFocus();
  useCloseWithScreen(onClose);

  // The second half of a double tap lands on the backdrop, and must not close what the first opened.
  const openedAt = useRef(0);
  useEffect(() => {
    openedAt.current = Date.now();
  }, []);
  const closeFromBackdrop = useAimedTap(() => {
    if (Date.now() - openedAt.current > DOUBLE_TAP_MS) onClose?.();
  });

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, wide && styles.centered, { paddingTop: insets.top + space.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={closeFromBackdrop}
        />
        <View style={[styles.panel, wide && styles.dialog, { paddingBottom: insets.bottom }]}>
          <Inline style={styles.head}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {!!footer && (
            <Inline wrap style={styles.foot}>
              {footer}
            </Inline>
          )}
        </View>
        <SheetToast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((theme) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: theme.scrim,
  },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 540,
    backgroundColor: theme.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: theme.raisedShadow,
  },
  dialog: { borderRadius: radius.lg, marginBottom: space.lg },
  head: { minHeight: 60, paddingLeft: space.md, paddingRight: space.sm, paddingTop: space.sm },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.md, paddingTop: space.xs },
  foot: { padding: space.md, paddingTop: space.sm },
}));
