import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { sqliteDriver } from '../support/database';
import { launch, open, tap, type } from '../support/phone';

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

it('says why a database will not open, and leaves it alone', async () => {
  const driver = sqliteDriver();
  await driver.exec(
    `CREATE TABLE records (id); INSERT INTO records VALUES (1); PRAGMA user_version = 99`,
  );
  render(<App services={{ openDatabase: async () => driver }} />);
  expect(await screen.findByText(/saved by a newer Hitstop/)).toBeOnTheScreen();
  expect(await driver.query('SELECT id FROM records')).toEqual([{ id: 1 }]);
});
