import { shorten } from './text';

it('shortens only long text, and never through an emoji', () => {
  expect(shorten('jab🥊', 5)).toBe('jab🥊');
  expect(shorten('jab🥊!', 5)).toBe('jab🥊…');
  expect(shorten('jab🥊!', 4)).toBe('jab…');
});
