import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A figure on a tint: frames, a time, a score. */
export function Badge({ label, tone = 'cyan', icon }: Props): ReactElement {
  return (
    <Inline gap={space.xs} style={[styles.badge, { backgroundColor: useTheme().tint[tone] }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="monoSmall" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.sm },
});
