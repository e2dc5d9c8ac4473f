import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { launchWithGame, open, tap, type } from '../support/phone';

const mockPlay = jest.fn();
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: async () => {}, play: mockPlay }),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

const stopAtNoon = () => jest.spyOn(Date, 'now').mockReturnValue(new Date().setHours(12));
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

it('fills a Focus slot, reorders by screen reader and marks an item done', async () => {
  const { store, add, gameId } = await launchWithGame();
  await add('focusItems', { gameId, refType: 'text', text: 'Block lows' });
  await open('Focus');
  await tap(/Fill this slot/);
  await type('Goal', 'Duck the high');
  await tap('Save');
  const handle = await screen.findByRole('button', { name: 'Reorder Duck the high' });
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'ArrowUp' } }),
  );
  expect(await store.list('focusItems')).toMatchObject([
    { text: 'Duck the high' },
    { text: 'Block lows' },
  ]);
  await tap('Block lows', 'checkbox');
  await see('1 of 5');
});

it('names a Focus item’s matchup unless its goal starts with that very name', async () => {
  const { add, gameId } = await launchWithGame();
  const { id: refId } = await add('characters', { gameId, name: 'Ed' });
  for (const text of ['Edge him out', 'Ed’s flicker is a high']) {
    await add('focusItems', { gameId, refType: 'matchup', refId, text });
  }
  await see('Ed: Edge him out');
  await see('Ed’s flicker is a high');
});

it('adds a drill and counts reps', async () => {
  await launchWithGame();
  stopAtNoon();
  await open('Training', { part: 'drills' });
  await tap('Add drill');
  await type('Name', 'Electrics');
  await tap('Save');
  await tap('Electrics: 0/20 today');
  await tap('+10');
  await tap('Landed');
  await see('9 reps to go');
});

it('runs a plan by the clock through a locked phone, with sound and vibration', async () => {
  const { store } = await launchWithGame();
  await open('Training', { part: 'plans' });
  await tap('Add plan');
  await type('Name', 'Warm-up');
  await tap('Save');
  for (const name of ['Electrics', 'Throw breaks']) {
    await tap('Add step');
    await type('Drill', name);
    await type('Minutes', '1');
    await tap('Save');
    await see(name);
  }
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(start);
  await tap('Start Warm-up');
  await tap('+10 reps: Electrics');
  expect(useKeepAwake).toHaveBeenCalled();

  clock.mockReturnValue(start + 90_000);
  await see('Step 2 of 2');
  await see('0:30');
  await waitFor(() => expect(mockPlay).toHaveBeenCalledTimes(2));
  expect(notificationAsync).toHaveBeenCalledTimes(2);

  await tap('Finish now');
  await tap('Log reps');
  await see('10 reps logged');
  expect(await store.list('drillLogs')).toMatchObject([{ reps: 10, successes: null }]);
});

it('makes a quiz, runs it and reviews the missed card', async () => {
  const { store } = await launchWithGame();
  stopAtNoon();
  await open('Training', { part: 'quizzes' });
  await tap('Add quiz');
  await type('Title', 'Punishes');
  await tap('Save');
  await tap('Add card');
  await type('Question', 'uf+4 on block?');
  await type('Answer', '-13');
  for (const name of ['Save', 'Start Punishes', 'Reveal', 'Wrong']) await tap(name);
  await see('0%');

  await open('Home');
  for (const name of [/1 card due today/, 'Reveal', 'Right']) await tap(name);
  await see('100%');
  expect(await store.list('quizRuns')).toMatchObject([{ correct: 0, total: 1 }]);
  expect(await store.count('cardReviews')).toBe(2);
});
