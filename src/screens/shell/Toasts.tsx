import type { ReactElement } from 'react';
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
    <Toast
      type="card"
      config={config}
      position="bottom"
      bottomOffset={covered + space.md}
      swipeable={false}
    />
  );
}
