import { BackHandler } from 'react-native';

export function listenForDismiss(dismiss: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => listener.remove();
}
