import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Inline } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Saved } from '../../../domain/records';
import { space } from '../../../styles/theme';
import { go } from '../../navigate';

interface Props {
  drill: Saved<'drills'>;
  reps?: number;
}

/** A drill's reps today against its target, as a row that opens it. */
export function DrillProgress({ drill, reps = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, targetReps: target } = drill;
  return (
    <Touchable
      aria-label={t('drills.progress', { name, reps, target })}
      style={styles.row}
      onPress={() => go('Training', { part: 'drills', id })}
    >
      <Inline gap={space.xs}>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {reps >= target && <Icon name="checkmark-circle" size={18} tone="good" />}
        <Text variant="monoSmall" tone={reps >= target ? 'good' : 'muted'}>
          {t('training.fraction', { part: reps, whole: target })}
        </Text>
      </Inline>
      <ProgressBar value={reps} max={target} label={t('drills.today')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 14, outlineOffset: -2 },
  name: { flex: 1 },
});
