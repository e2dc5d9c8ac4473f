import { openTestStore, storeWithGame } from '../../test/support/database';
import { dateOf, dayOf } from '../domain/days';
import { dueAfter } from '../domain/schedule';
import { eraseForever } from './recentlyDeleted';
import { countDue, listDue, updateSchedules } from './schedules';

const noon = (day) => dateOf(day).setHours(12);
const dueOn = (store, gameId, day) =>
  updateSchedules(store).then(() => countDue(store, gameId, day));

const copy = (from, to, which = '1') =>
  from.entries(which).then((all) => to.write((tx) => tx.put(all)));

async function withCard() {
  const { store, game, add } = await storeWithGame();
  const quiz = await add('quizzes', { title: 'Punishes' });
  const card = await add('quizCards', { quizId: quiz.id, question: 'uf+4?', answer: '-13' });
  const mark = (day, correct, on = store) =>
    on.write((tx) =>
      tx.create('cardReviews', {
        gameId: game.id,
        cardId: card.id,
        correct,
        reviewedAt: noon(day),
      }),
    );
  return { store, gameId: game.id, quiz, card, mark };
}

it('follows each mark, and a mark taken back', async () => {
  const { store, gameId, card, mark } = await withCard();
  expect(await dueOn(store, gameId, '2027-01-05')).toBe(0);
  await mark('2027-01-05', false);
  expect(await dueOn(store, gameId, '2027-01-04')).toBe(0);
  expect(await dueOn(store, 'another game', '2027-01-05')).toBe(0);
  expect(await listDue(store, gameId, '2027-01-05', 10)).toEqual([card.id]);
  const review = await mark('2027-01-06', true);
  expect(await dueOn(store, gameId, '2027-01-06')).toBe(0);
  await store.write((tx) => tx.remove('cardReviews', review.id));
  expect(await dueOn(store, gameId, '2027-01-06')).toBe(1);
});

it('drops the cards of a deleted quiz or an erased device, and has restored ones again', async () => {
  const { store, gameId, quiz, mark } = await withCard();
  const dueAfterWrite = (work) => store.write(work).then(() => dueOn(store, gameId, '2027-01-05'));
  await mark('2027-01-05', false);
  expect(await dueOn(store, gameId, '2027-01-05')).toBe(1);
  expect(await dueAfterWrite((tx) => tx.remove('quizzes', quiz.id))).toBe(0);
  expect(await dueAfterWrite((tx) => tx.restore('quizzes', quiz.id))).toBe(1);
  expect(await dueAfterWrite((tx) => tx.sql('DELETE FROM records'))).toBe(0);
});

it('counts the reviews of two devices, also when the earlier one arrives last', async () => {
  const { store: phone, gameId, mark } = await withCard();
  const desktop = await openTestStore();
  await copy(phone, desktop);
  const earlier = await mark('2027-01-05', true, desktop);
  const later = await mark('2027-01-08', true, phone);
  const alone = dayOf(dueAfter([later]));
  expect(await dueOn(phone, gameId, alone)).toBe(1);

  await copy(desktop, phone);
  await copy(phone, desktop);
  for (const device of [phone, desktop]) {
    expect(await dueOn(device, gameId, alone)).toBe(0);
    expect(await dueOn(device, gameId, dayOf(dueAfter([earlier, later])))).toBe(1);
  }
});

it('follows a taken-back mark that arrives only after it was erased', async () => {
  const { store: phone, gameId, mark } = await withCard();
  const desktop = await openTestStore();
  await mark('2027-01-05', false);
  const { id } = await mark('2027-01-06', true);
  await copy(phone, desktop);
  expect(await dueOn(desktop, gameId, '2027-01-06')).toBe(0);
  await phone.write((tx) => tx.remove('cardReviews', id).then(() => eraseForever(tx, [id])));
  await copy(phone, desktop, 'deleted');
  expect(await dueOn(desktop, gameId, '2027-01-06')).toBe(1);
});

it('replays thousands of cards once, and then reads no record at all', async () => {
  const { store, gameId, quiz } = await withCard();
  await store.write(async (tx) => {
    const card = { gameId, quizId: quiz.id, question: 'Safe?', answer: 'No' };
    const cards = await tx.createMany('quizCards', Array(2000).fill(card));
    const reviewedAt = noon('2027-01-05');
    await tx.createMany(
      'cardReviews',
      cards.map(({ id }, at) => ({ gameId, cardId: id, correct: at % 4 > 0, reviewedAt })),
    );
  });
  expect(await dueOn(store, gameId, '2027-01-05')).toBe(500);
  const [reads, writes] = [jest.spyOn(store, 'sql'), jest.spyOn(store, 'write')];
  expect(await dueOn(store, gameId, '2027-02-01')).toBe(2000);
  expect(reads.mock.calls.join()).not.toContain('records');
  expect(writes).not.toHaveBeenCalled();
});
