import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textSize';

/** The width that a window would have, to hold as many words at the usual text size. */
export const useTextWidth = (): number => useWindowDimensions().width / useFontScale();

/** Whether words have as little room as on the smallest phones. */
export const useIsNarrow = (): boolean => useTextWidth() < 375;

/** Whether text is so large for the window that things side by side must give way. */
export const useIsCrowded = (): boolean => useTextWidth() < 280;
