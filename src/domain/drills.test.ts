import { lastDays, readReps, totalOn } from './drills';

it('lists the last days across a month and a clock change', () => {
  expect(lastDays('2027-03-01', 3)).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
  expect(new Set(lastDays('2027-11-10', 14)).size).toBe(14);
});

it('leaves uncounted reps out of the success rate', () => {
  const date = '2027-01-05';
  const logs = [
    { date, reps: 10, successes: null },
    { date, reps: 4, successes: 3 },
    { date: '2027-01-04', reps: 9, successes: 9 },
  ];
  expect(totalOn(date, logs)).toEqual({ date, reps: 14, attempts: 4, successes: 3 });
});

it('reads reps as they are typed, and refuses impossible ones', () => {
  expect(readReps({ reps: '３０', successes: '' })).toEqual({ reps: 30, successes: null });
  expect(readReps({ reps: '5', successes: '0' })).toEqual({ reps: 5, successes: 0 });
  expect(() => readReps({ reps: '5', successes: '6' })).toThrow('Invalid successes');
  expect(() => readReps({ reps: '', successes: '2' })).toThrow('Invalid reps');
});
