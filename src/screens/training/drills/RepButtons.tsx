import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { useFormat } from '../../../context/useFormat';

interface Props {
  /** The drill's name. */
  name: string;
  onCount: (reps: number) => void;
  /** Shown between the two buttons. */
  children?: ReactNode;
}

/** +1 and +10 on one line. */
export function RepButtons({ name, onCount, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const buttonFor = (count: number): ReactElement => (
    <Button
      kind="secondary"
      label={format.signed(count)}
      aria-label={t('drills.addReps', { count, name })}
      style={styles.button}
      onPress={() => onCount(count)}
    />
  );
  return (
    <Inline>
      {buttonFor(1)}
      {children}
      {buttonFor(10)}
    </Inline>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 0 } });
