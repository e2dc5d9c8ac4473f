import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnySheetOpen } from '../../components/openSheets';
import { ToastCard, type ToastContent } from '../../components/ToastCard';
import { useChrome } from '../../context/chrome';
import { space } from '../../styles/theme';

/** An open sheet draws toasts itself. */
function UncoveredToast(toast: ToastContent): ReactElement | null {
  return useAnySheetOpen() ? null : <ToastCard {...toast} />;
}

const config: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <UncoveredToast {...(props as ToastContent)} />,
};

export function Toasts(): ReactElement {
  const covered = useChrome((chrome) => chrome.tabBarHeight + chrome.floatingHeight);
  return (
    <View style={[styles.area, { bottom: covered }]}>
      <Toast
        type="card"
        config={config}
        position="bottom"
        bottomOffset={space.md}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
