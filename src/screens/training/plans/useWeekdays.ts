import { useMemo } from 'react';
import type { Option } from '../../../components/Chip';
import { useFormat } from '../../../context/useFormat';

/** Monday to Sunday in the player's language. Value 0 is Sunday. */
export function useWeekdays(): Option<number>[] {
  const format = useFormat();
  return useMemo(
    () =>
      [1, 2, 3, 4, 5, 6, 0].map((value) => ({
        value,
        // 2023 began on a Sunday.
        label: format.day(`2023-01-0${value + 1}`, { weekday: 'short' }),
      })),
    [format],
  );
}
