import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import type { Option } from '../../../components/Chip';
import { useFormat } from '../../../context/useFormat';

/** The week as the device orders it and the player's language names it. Value 0 is Sunday. */
export function useWeekdays(): Option<number>[] {
  const format = useFormat();
  // The device counts Sunday as 1.
  const first = (useCalendars()[0]?.firstWeekday ?? 2) - 1;
  return useMemo(
    () =>
      Array.from({ length: 7 }, (_, at) => {
        const value = (first + at) % 7;
        // 2023 began on a Sunday.
        return { value, label: format.day(`2023-01-0${value + 1}`, { weekday: 'short' }) };
      }),
    [first, format],
  );
}
