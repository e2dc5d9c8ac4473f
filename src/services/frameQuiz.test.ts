import { storeWithFrames } from '../../test/support/matchup';
import { addTables, table } from '../../test/support/moveTables';
import { makeFrameQuiz } from './frameQuiz';
import { clearTable } from './frames/tables';
import { addStar, listStarredPunishes } from './punishStars';

let app;
beforeEach(async () => {
  app = await storeWithFrames();
});

const star = () =>
  app.store.write((tx) =>
    addStar(tx, app.Paul.moves['uf+4'], app.Kazuya.moves['db+1,2'], app.Kazuya.id),
  );

async function make(opponent = app.Paul, length = 'full') {
  const quiz = await app.store.write((tx) => makeFrameQuiz(tx, app.game, opponent, length));
  const cards = await app.store.list('quizCards', { where: { quizId: quiz.id } });
  const about = (input) => cards.filter(({ moveId }) => moveId === opponent.moves[input].id);
  return { cards, about };
}

it('asks “safe or not?” of known moves and “your punish?” of punishable ones', async () => {
  await star();
  const { about } = await make();
  expect(about('uf+4')).toMatchObject([
    { question: "Paul's uf+4 (Hopkick): safe or not?", answer: 'Unsafe: -13 on block' },
    { question: "You block Paul's uf+4 (Hopkick). Your punish?", answer: 'Your pick: db+1,2' },
  ]);
  expect(about('d+4')[1].answer).toBe('By frames: ws1,2 · uf+4 · ws4');
  expect(about('df+2')).toMatchObject([{ answer: 'Safe: -8 on block' }]);
  expect(about('b+1+2')).toEqual([]);
});

it('after a patch refreshes the same cards, but not those rewritten or deleted', async () => {
  await star();
  const before = await make();
  await app.store.write(async (tx) => {
    await tx.update('moveRows', app.Paul.moves['uf+4'].id, { onBlock: -9, onBlockText: '-9' });
    await tx.update('quizCards', before.about('df+2')[0].id, { answer: 'My own words' });
    await tx.remove('quizCards', before.about('1,2')[0].id);
  });
  const { cards, about } = await make();
  expect(await app.store.count('quizzes')).toBe(1);
  expect(cards).toHaveLength(before.cards.length - 1);
  expect(about('df+2')).toMatchObject([{ answer: 'My own words' }]);
  expect(about('uf+4')).toMatchObject([
    { id: before.about('uf+4')[0].id, answer: 'Safe: -9 on block' },
    { answer: 'Nothing is known to be fast enough' },
  ]);
});

it('keeps its cards when the table is cleared and imported again', async () => {
  const before = await make();
  await app.store.write((tx) => clearTable(tx, app.Paul.id));
  const tables = { Paul: table('uf+4 | i15 | -14 |||| Hopkick') };
  const { Paul } = await app.store.write((tx) => addTables(tx, { gameId: app.game.id, tables }));
  const { cards, about } = await make(Paul);
  expect(cards).toHaveLength(before.cards.length);
  expect(about('uf+4')[0]).toMatchObject({
    id: before.about('uf+4')[0].id,
    answer: 'Unsafe: -14 on block',
  });
});

it('says whose punish it is, unless it is the main’s', async () => {
  await star();
  await app.store.write((tx) =>
    addStar(tx, app.Paul.moves['uf+4'], app.Jin.moves['1,2'], app.Jin.id),
  );
  const { answer } = (await make()).about('uf+4')[1];
  expect(answer.replace('Your pick: ', '').split(' · ').sort()).toEqual(['1,2 (Jin)', 'db+1,2']);
});

it('keeps a short quiz to a dozen moves, half of them safe, with those written about', async () => {
  const lines = Array.from({ length: 60 }, (_, at) => `f+1,${at} | i20 | ${at < 10 ? -14 : -2}`);
  const { Law } = await app.store.write((tx) =>
    addTables(tx, { gameId: app.game.id, tables: { Law: table(lines.join('\n')) } }),
  );
  await app.add('matchupNotes', { opponentCharacterId: Law.id, body: 'Step f+1,59' });
  const { cards, about } = await make(Law, 'short');
  const starting = (word) => cards.filter(({ answer }) => answer.startsWith(word)).length;
  expect([starting('Safe'), starting('Unsafe')]).toEqual([6, 6]);
  expect(about('f+1,59')).toHaveLength(1);
});

it('treats the same star from two devices as one', async () => {
  await star();
  await star();
  const punishes = await listStarredPunishes(app.store, { gameId: app.game.id });
  expect(punishes.map(({ starIds }) => starIds.length)).toEqual([2]);
  expect((await make()).about('uf+4')[1].answer).toBe('Your pick: db+1,2');
});
