import { screen } from '@testing-library/react-native';
import { launchWithGame, open, tap, type } from '../support/phone';

it('adds a move by hand and filters by safety', async () => {
  const { store, main } = await launchWithGame();
  await open('Frames', { id: main.id });
  await tap('Add move');
  await type('Input', 'df+2');
  await type('Startup', 'i14');
  await type('On block', '-12');
  await tap('Save');
  expect(
    await screen.findByRole('button', { name: /^df\+2: startup i14, -12 on block, unsafe/ }),
  ).toBeOnTheScreen();
  expect(await store.list('moveRows')).toMatchObject([
    { characterId: main.id, startup: 14, onBlock: -12, onHit: null },
  ]);
  await tap('Safe (≥ −3)', 'radio');
  expect(await screen.findByText('No move matches.')).toBeOnTheScreen();
});

it('imports pasted cells through the preview, takes the safe limit, and shows a patch first', async () => {
  const { store, main } = await launchWithGame();
  const paste = async (onBlock) => {
    await tap('Import frame data');
    await type(
      'Paste cells from a spreadsheet',
      `Command\tStartup\tBlock\n1\ti10\t+1\ndf+1\ti15\t${onBlock}`,
    );
    await tap('Read pasted cells');
    await tap('Import 2 moves');
  };
  await open('Frames', { id: main.id });
  await screen.findByText('Kazuya has no moves yet.');
  await paste('-7');
  expect(await screen.findByText('2 imported, 0 skipped')).toBeOnTheScreen();
  await tap('Use −9');
  await screen.findByRole('radio', { name: 'Safe (≥ −9)' });

  await paste('-10');
  expect(await screen.findByText('now unsafe')).toBeOnTheScreen();
  expect(await store.list('moveRows')).toMatchObject([{ onBlock: 1 }, { onBlock: -7 }]);
});
