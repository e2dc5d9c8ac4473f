import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { usePreferences } from '../../src/context/preferences';
import { useStore } from '../../src/context/workspace';
import { go } from '../../src/screens/navigate';
import { sqliteDriver } from './database';
// The app loads these on demand. Compiling them in mid-test would use up that step's waiting time.
import '../../src/components/gestures';
import '../../src/screens/afterHome';

/** Mounts the whole app on real SQLite, past onboarding unless told otherwise. */
export async function launch({ services = {}, driver = sqliteDriver(), onboarded = true } = {}) {
  await AsyncStorage.clear();
  usePreferences.setState({ ...usePreferences.getInitialState(), onboarded });
  const onStore = jest.fn(() => null);
  const Probe = () => onStore(useStore());
  render(
    <App services={{ openDatabase: async () => driver, pro: { version: '1.0.0' }, ...services }}>
      <Probe />
    </App>,
  );
  await screen.findAllByRole('heading');
  const [store] = onStore.mock.lastCall;
  const add = (type, fields) => act(() => store.write((tx) => tx.create(type, fields)));
  return { store, add };
}

/** Launches with Tekken 8 and Kazuya in the workspace. */
export async function launchWithGame(options) {
  const app = await launch(options);
  const game = await app.add('games', {
    name: 'Tekken 8',
    mainCharacter: 'Kazuya',
    notation: 'tekken',
  });
  const main = await app.add('characters', { gameId: game.id, name: 'Kazuya' });
  return { ...app, game, gameId: game.id, main };
}

export const open = (name, params) => act(async () => go(name, params));

export async function tap(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
