import { readTags, writeTags } from './quickTags';

it('stores a built-in tag under one name, whatever language it is typed in', () => {
  const t = (key) => (key === 'replayTags.habit' ? '癖' : key);
  expect(readTags('癖、バースト, habit', t)).toEqual(['habit', 'バースト']);
  expect(writeTags(['habit', 'バースト'], t)).toBe('癖, バースト');
});
