import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useShownToast } from '../components/SheetToast';
import type { ToastContent } from '../components/ToastCard';
import { InvalidFields, Refusal, type Message } from '../domain/refusal';

export const translate = ({ key, values }: Message): string =>
  (t as (key: string, values?: object) => string)(key, values);

/** Why something failed, in the player's language. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return translate(error);
  if (error instanceof InvalidFields) return Object.values(error.fields).map(translate).join(' ');
  const reason = error instanceof Error ? error.message : String(error);
  return /disk is full|disk I\/O|quota/i.test(reason)
    ? t('errors.storageFull')
    : t('errors.unexpected', { reason });
}

function show({ action, ...content }: ToastContent): void {
  let used = false;
  const actOnce = (): void => {
    if (used) return;
    used = true;
    Toast.hide();
    action?.onPress();
  };
  const props: ToastContent = { ...content, action: action && { ...action, onPress: actOnce } };
  Toast.show({
    type: 'card',
    props,
    visibilityTime: action || content.failed ? 8000 : 4000,
    onShow: () => useShownToast.setState({ toast: props }),
    onHide: () => useShownToast.setState({ toast: null }),
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showToast(message: string, action?: ToastContent['action']): void {
  show({ message, action });
}

/** Says what was done, with the way to take it back. */
export function offerUndo(message: string, undo: () => void): void {
  showToast(message, { label: t('common.undo'), onPress: undo });
}

/** Shows a thrown error, or a sentence that is already translated. */
export function showError(error: unknown): void {
  show({ message: typeof error === 'string' ? error : describeError(error), failed: true });
}
