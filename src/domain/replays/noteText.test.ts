import { asNameAndDescription, notesAsText } from './noteText';

it('copies a local file’s notes without an address', () => {
  const replay = { title: 'Pools', source: 'localFile', uri: 'pools.mp4' };
  const notes = [{ timeSec: 83, body: '', tags: ['drop'] }];
  expect(notesAsText(replay, notes, (tag) => tag.toUpperCase())).toBe('Pools\n\n1:23 #DROP');
});

it('loses no words when a long note becomes a name', () => {
  const text = `Duck it. ${'Then launch. '.repeat(20)}`;
  expect(asNameAndDescription(text)).toEqual({ name: 'Duck it', description: text });
  expect(asNameAndDescription('👊'.repeat(200)).name).toBe(`${'👊'.repeat(50)}…`);
});
