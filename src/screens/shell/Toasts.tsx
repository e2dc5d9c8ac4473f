import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { ToastCard, type ToastContent } from '../../components/ToastCard';
import { useChrome } from '../../context/chrome';
import { space } from '../../styles/theme';

const config: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastContent)} />,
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
