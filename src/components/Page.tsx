import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '../styles/theme';
import { useReadableWidth } from '../styles/useTheme';

/** The height of whatever floats over the foot of a screen, such as the mini player. */
export const FloatingHeight = createContext(0);

/** What every scrolling body shares: margins, a readable width, and room for what floats above. */
export function usePageScroll(fullWidth = false): ScrollViewProps {
  const paddingBottom = useContext(FloatingHeight) + space.lg;
  const readable = useReadableWidth();
  return {
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: [styles.content, !fullWidth && readable, { paddingBottom }],
  };
}

interface Props extends ScrollViewProps {
  fullWidth?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body. */
export function Page({ fullWidth, ...rest }: Props): ReactElement {
  const scroll = usePageScroll(fullWidth);
  return (
    <ScrollView
      {...scroll}
      contentContainerStyle={[scroll.contentContainerStyle, styles.spaced]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, width: '100%' },
  spaced: { gap: space.gap },
});
