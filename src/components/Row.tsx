import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, type Tone } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { Icon, RowIcon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { RowButton, rowLayout } from './RowButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** A muted line above the title. */
  overline?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown before the chevron, inside the tappable area. */
  trailing?: ReactNode;
  /** Controls of their own, in place of the chevron. */
  controls?: ReactNode;
  /** Open in the detail pane. */
  selected?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  overline,
  subtitle,
  icon,
  tone,
  trailing,
  controls,
  selected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <RowIcon name={icon} tone={tone} />}
      <Column grow gap={2}>
        {!!overline && (
          <Text variant="small" tone="muted">
            {overline}
          </Text>
        )}
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && !controls && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return (
    <Inline gap={0} style={[selected && styles.selected, !!controls && styles.withControls]}>
      {onPress ? (
        <RowButton
          aria-current={selected ? 'page' : undefined}
          style={styles.main}
          onPress={onPress}
        >
          {content}
        </RowButton>
      ) : (
        <View style={[rowLayout, styles.main]}>{content}</View>
      )}
      {controls}
    </Inline>
  );
}

const useStyles = makeStyles((theme) => ({
  main: { flex: 1 },
  withControls: { paddingRight: space.sm },
  selected: { backgroundColor: theme.tint.cyan },
}));
