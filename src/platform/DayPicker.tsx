import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, Text } from 'react-native';
import { dateOf, dayOf } from '../domain/days';
import { radius, size, space } from '../styles/theme';
import { makeStyles, useTheme } from '../styles/useTheme';

export interface DayPickerProps {
  label: string;
  day: string;
  onChange: (day: string) => void;
}

export function DayPicker({ label, day, onChange }: DayPickerProps): ReactElement {
  const { language } = useTranslation().i18n;
  const styles = useStyles();
  const { dark } = useTheme();
  const picker = {
    mode: 'date' as const,
    value: dateOf(day),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale={language}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.compact}
      />
    );
  }
  const text = picker.value.toLocaleDateString(language, { dateStyle: 'medium' });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      android_ripple={{ foreground: true }}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

const useStyles = makeStyles((theme) => ({
  compact: { alignSelf: 'flex-start', height: size.control },
  button: {
    justifyContent: 'center',
    overflow: 'hidden',
    minHeight: size.control,
    paddingHorizontal: space.md,
    backgroundColor: theme.page,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.md,
  },
  text: { fontSize: 16, color: theme.text },
}));
