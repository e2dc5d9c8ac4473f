import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addSample } from '../../dev/sample';
import { launch, launchWithGame, open, tap, type } from '../support/phone';

it('logs two ranks, reads the chart by touch and by screen reader, and shows the rank on Home', async () => {
  await launchWithGame();
  await tap(/Log your rank/);
  await type('Rank', 'Garyu');
  await type('Points', '100');
  await tap('Save');
  await screen.findByText('History');
  await type('Points', '150');
  await tap('Save');

  const chart = await screen.findByRole('slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getAllByTestId('rank-point')).toHaveLength(2);
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 100 } });
  expect(chart).toHaveAccessibilityValue({ text: /Garyu, 100$/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: /Garyu, 150$/ });

  await tap('Home', 'tab');
  expect(await screen.findByRole('button', { name: 'Garyu' })).toHaveTextContent(
    'KazuyaGaryu150+50',
  );
});

it('takes negative points, on a keypad that has a minus', async () => {
  const { store } = await launchWithGame();
  await open('Progress');
  const points = await screen.findByLabelText('Points');
  const signed = { ios: 'numbers-and-punctuation', android: 'numeric' };
  expect(points).toHaveProp('keyboardType', signed[Platform.OS]);
  expect(points).not.toHaveProp('inputMode');
  await type('Rank', 'Beginner');
  await type('Points', '-250');
  await tap('Save');
  await screen.findByText('History');
  expect(await store.list('rankEntries')).toMatchObject([{ points: -250 }]);
});

it('adds a rival and keeps their score', async () => {
  await launchWithGame();
  await open('Players');
  await tap('Add player');
  await type('Handle', 'Deathfist99');
  await tap('Save');
  await tap('+L: add a loss');
  await tap('Log a set');
  await tap('3–1', 'radio');
  await tap('Save');
  expect(await screen.findByLabelText('Wins: 1. Losses: 1.')).toBeOnTheScreen();
  expect(await screen.findByText('W 3–1')).toBeOnTheScreen();
});

it('opens a brief from Home, logs its set, and outlives the rival’s deletion', async () => {
  const { store } = await launch();
  const { rivalId } = await act(() => store.write(addSample));
  await tap(/Set brief/);
  await tap(/Deathfist99/);
  expect(await screen.findByText('Never ducks when ahead.')).toBeOnTheScreen();
  await tap('Log this set');
  await tap('2–0', 'radio');
  await tap('Save');
  expect(await screen.findByLabelText('Wins: 8. Losses: 9.')).toBeOnTheScreen();
  await act(() => store.write((tx) => tx.remove('playerProfiles', rivalId)));
  expect(await screen.findByText(/This was deleted/)).toBeOnTheScreen();
});
