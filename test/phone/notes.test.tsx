import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sqliteDriver } from '../support/database';
import { launch, launchWithGame, open, tap, type } from '../support/phone';

jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

const bodies = async (store) => (await store.list('notebookPages')).map(({ body }) => body);

async function startNotebook() {
  await open('Notebooks');
  await tap('Add notebook');
  await type('Title', 'Lab notes');
  await tap('Save');
}

it('pastes a roster and writes a tagged note on one of it', async () => {
  const { store, main } = await launchWithGame();
  await open('Matchups');
  await tap('Paste a roster');
  await type('Character names', 'Paul, King');
  await tap('Add');
  await tap('Paul, 0 notes');
  await tap('Add note');
  await type('Note', 'Duck the second hit');
  await tap('punish', 'checkbox');
  await tap('Save');

  expect(await screen.findByRole('checkbox', { name: '#punish' })).toBeOnTheScreen();
  expect(await store.list('matchupNotes')).toMatchObject([
    { body: 'Duck the second hit', tags: ['punish'], myCharacterId: main.id },
  ]);
  await tap('Back');
  expect(await screen.findByRole('button', { name: 'Paul, 1 note' })).toBeOnTheScreen();
});

it('starts no note or tech with a deleted main, and makes them the main again once restored', async () => {
  const { store, add, gameId, main } = await launchWithGame();
  await add('characters', { gameId, name: 'Paul' });
  await open('Matchups');
  await tap('Kazuya, your main, 0 notes');
  await tap('More');
  await tap('Delete character');
  await tap('Delete');

  await tap('Paul, 0 notes');
  await tap('Add note');
  await type('Note', 'Duck');
  await tap('Save');
  await open('Tech');
  await tap('Add tech');
  await type('Name', 'Backdash');
  await tap('Save');
  await screen.findByRole('button', { name: 'Edit tech' });
  expect(await store.list('characters')).toMatchObject([{ name: 'Paul' }]);

  await act(() => store.write((tx) => tx.restore('characters', main.id)));
  await open('Matchups');
  expect(await screen.findByRole('button', { name: /^Kazuya, your main/ })).toBeOnTheScreen();
});

it('writes a page with no game at all, ticks its box and opens its link', async () => {
  const { store } = await launch();
  await startNotebook();
  await type('Page text', '- [ ] Warm up\n\n[Guide](https://example.com)');
  await tap('Done');
  await tap('Warm up', 'checkbox');
  await waitFor(async () =>
    expect(await bodies(store)).toEqual(['- [x] Warm up\n\n[Guide](https://example.com)']),
  );
  await tap('Guide', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

it('says why a page was not saved, and saves it on leaving once it can', async () => {
  const driver = sqliteDriver();
  const { store } = await launchWithGame({ driver });
  await startNotebook();
  await screen.findByLabelText('Page text');
  await driver.exec(
    `CREATE TRIGGER full BEFORE INSERT ON records BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
  );
  await type('Page text', 'Block more');
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Page text')).toHaveDisplayValue('Block more');

  await act(() => driver.exec('DROP TRIGGER full'));
  await tap('Back');
  await waitFor(async () => expect(await bodies(store)).toEqual(['Block more']));
});

it('types a tech on the keypad and puts it on the Focus List', async () => {
  const { store, main } = await launchWithGame();
  await open('Tech');
  await tap('Add tech');
  await type('Name', 'Electric');
  for (const key of ['Forward', 'Neutral', 'Down', 'Down-forward', 'Button 2']) await tap(key);
  await tap('Save');
  await tap('Add to Focus');

  expect(await screen.findByText('Added to Focus List')).toBeOnTheScreen();
  const [tech] = await store.list('techs');
  expect(tech).toMatchObject({ inputs: 'f,n,d,df+2', characterId: main.id });
  expect(await store.list('focusItems')).toMatchObject([{ refType: 'tech', refId: tech.id }]);
});
