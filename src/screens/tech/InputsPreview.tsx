import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import type { NotationStyle } from '../../domain/records/games';
import { Notation } from './Notation';

interface Props {
  inputs: string;
  notation: NotationStyle;
}

/** The end of the inputs being typed. Its height is fixed, so no key moves under a thumb. */
export function InputsPreview({ inputs, notation }: Props): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      tabIndex={0}
      style={styles.window}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      <Notation inputs={inputs} notation={notation} />
      {inputs.trim() === '' && (
        <Text variant="small" tone="muted" centered>
          {t(`games.notationHints.${notation}`)}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  window: { flexGrow: 0, height: 62 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
