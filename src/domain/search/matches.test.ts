import fc from 'fast-check';
import { fold } from '../text';
import { excerptOf } from './excerpt';
import { findMatches } from './matches';

const quoted = (text, query) =>
  excerptOf(text, findMatches(text, query))
    .map((part) => (part.span ? `[${part.text}]` : part.text))
    .join('');

it.each([
  ['Le Débutant  saute', 'saute debutant', 'Le [Débutant saute]'],
  ['De\u0301ja\u0300 vu', 'deja', '[De\u0301ja\u0300] vu'],
  ['ｶﾞｰﾄﾞ後にＥＷＧＦ', 'ガード ewgf', '[ｶﾞｰﾄﾞ]後に[ＥＷＧＦ]'],
  ['딜캐를 놓쳤다', '놓쳤', '딜캐를 [놓쳤]다'],
  ['😤 d/f+2 😤', 'df2', '😤 [d/f+2] 😤'],
])('marks the match in %s as it was written', (text, query, expected) => {
  expect(quoted(text, query)).toBe(expected);
});

it('quotes a long text around its match', () => {
  const text = `${'filler '.repeat(2000)}needle ${'more '.repeat(500)}`;
  expect(quoted(text, 'needle')).toMatch(/^…(filler ){2,5}\[needle\] (more ){10,30}\w*…$/);
});

it('shows a planted word whole, and never half an emoji', () => {
  const around = fc.string({
    unit: fc.constantFrom(...'aÉ 　\n😤ｶ意한ﬁ'),
    maxLength: 300,
    size: 'max',
  });
  fc.assert(
    fc.property(around, around, (before, after) => {
      const excerpt = quoted(`${before}Ｑúz${after}`, 'quz');
      expect(fold(excerpt)).toContain('[quz]');
      expect(excerpt.isWellFormed()).toBe(true);
    }),
    { seed: 7, numRuns: 300 },
  );
});
