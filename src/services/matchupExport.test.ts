import { storeWithFrames } from '../../test/support/matchup';
import { matchupAsMarkdown } from './matchupExport';
import { addStar } from './punishStars';

it('marks a starred punish that the frames have since ruled out', async () => {
  const { store, Paul, Kazuya } = await storeWithFrames();
  const hopkick = Paul.moves['uf+4'];
  await store.write((tx) => addStar(tx, hopkick, Kazuya.moves['db+1,2'], Kazuya.id));
  expect(await matchupAsMarkdown(store, Paul)).toContain('- uf+4 (-13) → db+1,2\n');
  await store.write((tx) => tx.update('moveRows', hopkick.id, { onBlock: 0, onBlockText: '' }));
  expect(await matchupAsMarkdown(store, Paul)).toContain('- uf+4 (0) → db+1,2 (Too slow now)\n');
});
