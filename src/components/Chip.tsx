import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space } from '../styles/theme';
import { makeStyles, useIsWide, useTheme } from '../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label?: string;
  icon?: IconName;
  /** Given, the chip is a toggle; left out, a button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = selected ? theme.onFill : theme.text;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, !!label && styles.padded, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      {!!label && (
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Chips on one line that scrolls sideways. With `wrap`, or on a wide screen, they wrap instead. */
export function ChipRow({ children, wrap }: { children: ReactNode; wrap?: boolean }): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  if (wrap || wide) return <Inline wrap>{children}</Inline>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
    >
      <Inline>{children}</Inline>
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. `children` follow the options on the same row. */
export function ChipChoice<Value>({
  options,
  value,
  onChange,
  wrap,
  children,
}: ChoiceProps<Value> & { wrap?: boolean; children?: ReactNode }): ReactElement {
  return (
    <ChipRow wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const useStyles = makeStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: 260,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  padded: { paddingHorizontal: 14 },
  selected: { backgroundColor: theme.accent, borderColor: theme.accent },
  row: { flexGrow: 0, flexShrink: 0 },
}));
