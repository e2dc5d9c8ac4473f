import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons that answer the message. */
  children?: ReactNode;
}

/** A message that stays until its cause is gone. */
export function Banner({ message, tone = 'cyan', icon, children }: Props): ReactElement {
  const failed = tone === 'bad';
  return (
    <Inline
      wrap
      role={failed ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: useTheme().tint[tone] }]}
    >
      <Inline style={styles.message}>
        <Icon
          name={icon ?? (failed ? 'alert-circle' : 'information-circle')}
          size={20}
          tone={tone}
        />
        <Text variant="small">{message}</Text>
      </Inline>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: space.sm },
});
