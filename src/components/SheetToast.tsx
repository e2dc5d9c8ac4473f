import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { space } from '../styles/theme';
import { ToastCard, type ToastContent } from './ToastCard';

export const useShownToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** A dialog covers the app's toasts, so it draws those that are raised while it is open. */
export function SheetToast(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const { toast } = useShownToast();
  const [earlier] = useState(toast);
  if (!toast || toast === earlier) return null;
  return (
    <View style={[styles.place, { top: top + space.sm }]}>
      <ToastCard {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
