import { renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSheetTurn } from './openSheets';

it('holds a second sheet back on iOS until the first has left', async () => {
  const first = renderHook(useSheetTurn);
  const second = renderHook(useSheetTurn);
  expect(first.result.current).toBe(true);
  first.unmount();
  expect(second.result.current).toBe(Platform.OS !== 'ios');
  await waitFor(() => expect(second.result.current).toBe(true));
});
