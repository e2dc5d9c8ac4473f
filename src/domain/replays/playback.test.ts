import { currentNoteIndex, frameAt, frameStep, markLoop, timelineMarks } from './playback';

it.each([60, 59.94, 30])(
  'steps frames at %d a second without drift, on a millisecond clock',
  (rate) => {
    let time = 3840;
    for (let step = 0; step < 500; step++)
      time = Math.round(frameStep(time, 1, rate) * 1000) / 1000;
    expect(frameAt(time, rate) - frameAt(3840, rate)).toBe(500);
    expect(frameAt(frameStep(0, -1, rate), rate)).toBe(0);
  },
);

it('marks a loop in either order, and clears one that is whole or has no length', () => {
  const loop = markLoop(markLoop(null, 9), 4);
  expect(loop).toEqual({ start: 4, end: 9 });
  expect(markLoop(loop, 6)).toBeNull();
  expect(markLoop(markLoop(null, 9), 9)).toBeNull();
});

it('draws few marks for many notes, and none past the end', () => {
  const notes = Array.from({ length: 2000 }, (_, timeSec) => ({ timeSec }));
  const marks = timelineMarks(notes, 1000);
  expect([marks.length, Math.max(...marks)]).toEqual([201, 100]);
  expect(timelineMarks(notes, 0)).toEqual([]);
});

it('finds the last note reached', () => {
  const found = [0, 41, 82.9, 83, 999].map((time) => currentNoteIndex([41, 83, 83, 127], time));
  expect(found).toEqual([-1, 0, 0, 2, 3]);
});
