import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text, type TextVariant } from '../../components/Text';
import { useIsCrowded } from '../../components/textRoom';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { radius, space, type Tone } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

interface Props extends TouchableProps {
  label?: string;
  icon?: IconName;
  /** Left out, it is the main action. */
  tone?: Tone;
  variant?: TextVariant;
}

/** A button that can be hit without looking, by someone holding a controller. */
export function BigButton({
  label,
  icon,
  tone,
  variant = 'heading',
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const crowded = useIsCrowded();
  const color = tone ? theme.ink[tone] : theme.onFill;
  const fill = tone
    ? { backgroundColor: theme.tint[tone], borderColor: color }
    : { backgroundColor: theme.primary, borderColor: theme.primary };
  return (
    <Touchable style={[styles.button, fill, style]} {...rest}>
      {icon && !(crowded && label) && <Icon name={icon} size={26} color={color} />}
      {!!label && (
        <Text variant={variant} color={color} centered selectable={false}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: 68,
    padding: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
