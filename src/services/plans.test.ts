import { storeWithGame } from '../../test/support/database';
import { listSteps, plansOn, runKey, saveStep, startPlan } from './plans';

const addStep = (store, plan, name, minutes = 5) =>
  store.write((tx) => saveStep(tx, plan, undefined, { drill: { id: null, name }, minutes }));

it('offers a day the plans on its weekday or on none, if they have steps', async () => {
  const { store, game, add } = await storeWithGame();
  await add('plans', { name: 'Empty' });
  for (const [name, weekdays] of Object.entries({ Daily: [], Weekend: [6, 0], Monday: [1] })) {
    await addStep(store, await add('plans', { name, weekdays }), 'Electrics');
  }
  const namesOn = async (day) => (await plansOn(store, game.id, day, 9)).map((plan) => plan.name);
  expect(await namesOn('2027-01-10')).toEqual(['Daily', 'Weekend']);
  expect(await namesOn('2027-01-11')).toEqual(['Daily', 'Monday']);
});

it('finds a typed drill whatever its case, and creates none for a refused step', async () => {
  const { store, add } = await storeWithGame();
  const plan = await add('plans', { name: 'Warm-up' });
  await addStep(store, plan, 'Electrics');
  await addStep(store, plan, ' ELECTRICS');
  await expect(addStep(store, plan, 'Breaks', 121)).rejects.toThrow('Invalid minutes');
  await expect(addStep(store, plan, '')).rejects.toThrow('Invalid drill');
  expect(await listSteps(store, plan.id)).toMatchObject([{ order: 0 }, { order: 1 }]);
  expect(await store.count('drills')).toBe(1);
});

it('starts only with steps, and does not restart a run under way', async () => {
  const { store, add } = await storeWithGame();
  const plan = await add('plans', { name: 'Warm-up' });
  const start = (now) => store.write((tx) => startPlan(tx, plan.id, now));
  await expect(start(1)).rejects.toThrow('plans.noSteps');
  await addStep(store, plan, 'Electrics');
  await Promise.all([start(2), start(3)]);
  expect(await store.local(runKey(plan.id))).toMatchObject({ at: 2 });
});
