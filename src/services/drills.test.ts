import { storeWithGame } from '../../test/support/database';
import { countReps, takeBack } from './drills';

const DAY = '2027-01-05';

async function withDrill() {
  const { store, add } = await storeWithGame();
  const drill = await add('drills', { name: 'Throw breaks', targetReps: 30 });
  const tap = (reps, successes = null, date = DAY) =>
    store.write((tx) => countReps(tx, drill, date, { reps, successes }));
  const logs = async () => (await store.list('drillLogs')).map((log) => [log.reps, log.successes]);
  return { store, add, drill, tap, logs };
}

it('gathers a day of taps in one log, with counted successes apart', async () => {
  const { tap, logs } = await withDrill();
  await Promise.all([tap(1), tap(10), tap(1, 1), tap(1, 0), tap(1, null, '2027-01-06')]);
  expect(await logs()).toEqual([
    [11, null],
    [2, 1],
    [1, null],
  ]);
});

it('never adds to a log from another device, so neither count can be lost', async () => {
  const { add, drill, tap, logs } = await withDrill();
  await add('drillLogs', { drillId: drill.id, date: DAY, reps: 7 });
  await tap(10);
  expect(await logs()).toEqual([
    [7, null],
    [10, null],
  ]);
});

it('takes taps back, down to no log', async () => {
  const { store, tap, logs } = await withDrill();
  const [first, second] = [await tap(1, 0), await tap(1, 1)];
  await store.write((tx) => takeBack(tx, second));
  expect(await logs()).toEqual([[1, 0]]);
  await store.write((tx) => takeBack(tx, first));
  expect(await logs()).toEqual([]);
});
