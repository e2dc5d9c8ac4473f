import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { App } from '../../App';
import { sqliteDriver } from '../support/database';
import { launch, launchWithGame, open, tap, type } from '../support/phone';

it('onboards with a first game, whose main joins the roster', async () => {
  const { store } = await launch({ onboarded: false });
  await tap('Continue');
  await type('Game name', 'Tekken 8');
  await type('Main character (optional)', 'Kazuya');
  await tap('Add game');
  await tap('Skip sign-in');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(await store.list('games')).toMatchObject([
    { name: 'Tekken 8', notation: 'tekken', safeLimit: -3 },
  ]);
  expect(await store.list('characters')).toMatchObject([{ name: 'Kazuya' }]);
});

it('keeps what was typed when the disk is full, then saves once on a double tap', async () => {
  const driver = sqliteDriver();
  const { store } = await launch({ driver });
  await open('Games');
  await tap('Add game');
  await type('Game name', 'Tekken 8');
  await driver.exec(
    `CREATE TRIGGER full BEFORE INSERT ON records BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );
  await tap('Save');
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Game name')).toHaveDisplayValue('Tekken 8');

  await driver.exec('DROP TRIGGER full');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await screen.findByRole('button', { name: 'Edit Tekken 8' });
  expect(await store.count('games')).toBe(1);
});

it('does not let a double tap run on into the next step', async () => {
  await launch({ onboarded: false });
  const touch = (name, timestamp, pageY) =>
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { timestamp, pageX: 100, pageY },
    });
  touch('Continue', 1000, 600);
  touch('Skip', 1150, 604);
  expect(screen.getByLabelText('Game name')).toBeOnTheScreen();
  touch('Skip', 2000, 604);
  touch('Skip sign-in', 2150, 500);
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('goes from a menu to a question, and shows a failure above that dialog', async () => {
  const driver = sqliteDriver();
  const { main } = await launchWithGame({ driver });
  await open('Matchups', { id: main.id });
  await tap('More');
  await tap('Delete character');
  await driver.exec(
    `CREATE TRIGGER full BEFORE UPDATE ON records BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );
  await tap('Delete');
  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(await dialog.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getAllByText(/Free some space/)).toHaveLength(1);
});

it('says why a database will not open, and leaves it alone', async () => {
  const driver = sqliteDriver();
  await driver.exec(
    `CREATE TABLE records (id); INSERT INTO records VALUES (1); PRAGMA user_version = 99`,
  );
  render(<App services={{ openDatabase: async () => driver }} />);
  expect(await screen.findByText(/saved by a newer Hitstop/)).toBeOnTheScreen();
  expect(await driver.query('SELECT id FROM records')).toEqual([{ id: 1 }]);
});
