import { t } from 'i18next';
import { showToast } from '../../context/toasts';
import type { Saved } from '../../domain/records';
import type { TaggedType } from '../../services/tags';
import { openRecord } from './openRecord';
import type { PrefilledProps } from './prefilled';

/** What the sheets for a matchup note and a tech both take. */
export type TaggedSheetProps<T extends TaggedType, Field extends string> = PrefilledProps<Field> & {
  prefill?: { tags?: readonly string[] };
  /** Left out, a toast offers to open what was saved. */
  onSaved?: (saved: Saved<T>) => void;
};

export function closeSaved<T extends TaggedType>(
  type: T,
  saved: Saved<T>,
  { onSaved, onClose }: TaggedSheetProps<T, never>,
): void {
  onClose();
  if (onSaved) return onSaved(saved);
  showToast(t(`savedAs.${type as TaggedType}`), {
    label: t('common.open'),
    onPress: () => openRecord(type, saved),
  });
}
