import { storeWithGame } from '../../test/support/database';
import { addFocusItem, finishFocusItem, listFocus, reopenFocusItem } from './focus';

async function withFocus() {
  const { store, game, add } = await storeWithGame();
  const focus = (given) =>
    store.write((tx) => addFocusItem(tx, { gameId: game.id, refType: 'text', ...given }));
  const fill = (texts) => Promise.all([...texts].map((text) => focus({ text })));
  const active = () => listFocus(store, { where: { gameId: game.id, done: false } });
  return { store, add, focus, fill, active };
}

it('holds five a game, even when the sixth is added at the same moment', async () => {
  const { add, focus, fill, active } = await withFocus();
  await expect(fill('abcdef')).rejects.toThrow('focus.full');
  expect(await active()).toHaveLength(5);
  const other = await add('games', { name: 'Street Fighter 6' });
  await expect(focus({ gameId: other.id, text: 'f' })).resolves.toMatchObject({ order: 0 });
});

it('reopens into a free slot only, at its old place when asked', async () => {
  const { store, fill, active } = await withFocus();
  const [, second] = await fill('abcde');
  await store.write((tx) => finishFocusItem(tx, second));
  const [sixth] = await fill('f');
  await expect(store.write((tx) => reopenFocusItem(tx, second))).rejects.toThrow('focus.full');
  await store.write((tx) => finishFocusItem(tx, sixth));
  await store.write((tx) => reopenFocusItem(tx, second, second.order));
  expect((await active()).map((item) => item.text).join('')).toBe('abcde');
});

it('keeps more than five that arrive from elsewhere, and refuses additions', async () => {
  const { add, fill, active } = await withFocus();
  for (const text of 'abcdefg') await add('focusItems', { refType: 'text', text });
  await expect(fill('h')).rejects.toThrow('focus.full');
  expect(await active()).toHaveLength(7);
});

it('follows a renamed tech, and still names one that is deleted or erased', async () => {
  const { store, add, focus, active } = await withFocus();
  const { id } = await add('techs', { name: 'Electric' });
  await focus({ refType: 'tech', refId: id });
  await expect(focus({ refType: 'tech', refId: id })).rejects.toThrow('focus.already');
  await store.write((tx) => tx.update('techs', id, { name: 'EWGF' }));
  expect(await active()).toMatchObject([{ refName: 'EWGF', linked: true }]);
  await store.write((tx) => tx.remove('techs', id));
  expect(await active()).toMatchObject([{ refName: 'EWGF', linked: false }]);
  await store.write((tx) => tx.sql('UPDATE records SET fields = NULL WHERE id = ?', [id]));
  expect(await active()).toMatchObject([{ refName: 'Electric', linked: false }]);
});

it('needs words or a link', async () => {
  const { focus } = await withFocus();
  await expect(focus({ text: '  ' })).rejects.toThrow('Invalid text');
  await expect(focus({ refType: 'matchup', text: 'Duck' })).rejects.toThrow('Invalid matchup');
});
