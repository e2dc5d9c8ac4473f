import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../styles/theme';
import type { Binding } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Checkbox({
  label,
  value,
  onChange,
}: Binding<boolean> & { label: string }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        tone={value ? 'cyan' : 'muted'}
      />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    borderRadius: radius.sm,
  },
});
