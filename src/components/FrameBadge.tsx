import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { frameText, type Frames } from '../domain/frames/move';
import { safetyOf, type Safety } from '../domain/frames/safety';
import type { Tone } from '../styles/theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';

export const SAFETY_LOOK: Record<Safety, { tone: Tone; icon?: IconName }> = {
  safe: { tone: 'good', icon: 'shield-checkmark' },
  unsafe: { tone: 'bad', icon: 'warning' },
  unknown: { tone: 'muted' },
};

interface Props {
  move: Frames<'onBlock'>;
  safeLimit: number;
}

/** A move's on-block value as written, marked safe, unsafe or unknown. */
export function FrameBadge({ move, safeLimit }: Props): ReactElement {
  const { t } = useTranslation();
  const safety = safetyOf(move.onBlock, safeLimit);
  const frames = frameText(move, 'onBlock') || '?';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`frames.badge.${safety}`, { frames })}
      style={styles.box}
    >
      <Badge label={frames} {...SAFETY_LOOK[safety]} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { flexDirection: 'row', flexShrink: 1 } });
