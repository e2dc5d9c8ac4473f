import fc from 'fast-check';
import { FORMATS } from './formats';
import { outlineOf, splitIntoPages } from './pages';
import { readMarkdown, toggleBox } from './readMarkdown';
import { bulletList } from './writeMarkdown';

const SEEDED = { seed: 41236, numRuns: 500 };

const spansOf = (source) => readMarkdown(source).flatMap((block) => block.spans);
const wordsOf = (spans) => spans.map(({ text }) => text).join('');
const boxesIn = (blocks) =>
  blocks.flatMap((block) =>
    block.items
      ? block.items.flatMap(({ box, blocks: inner }) => [...(box ? [box] : []), ...boxesIn(inner)])
      : boxesIn(block.blocks ?? []),
  );
const from = (...pieces) =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40, size: 'max' });

describe('reading', () => {
  it('finds headings, lists, check boxes, quotes, code and tables', () => {
    const page = '# Wall\n\n3. one\n\n- [x] **done**\n\n> said\n\n```\n*a*\n```\n\n|a|\n|-|\n|1|';
    expect(readMarkdown(page)).toMatchObject([
      { kind: 'heading', level: 1, spans: [{ text: 'Wall' }] },
      { kind: 'list', firstNumber: 3 },
      { kind: 'list', firstNumber: null, items: [{ box: { checked: true, label: 'done' } }] },
      { kind: 'quote' },
      { kind: 'code', text: '*a*' },
      { kind: 'table', rows: [[[{ text: 'a' }]], [[{ text: '1' }]]] },
    ]);
  });

  it('nests emphasis', () => {
    expect(spansOf('***a***~~b~~`c`')).toEqual([
      { text: 'a', bold: true, italic: true },
      { text: 'b', struck: true },
      { text: 'c', code: true },
    ]);
  });

  it.each([
    '<script>alert(1)</script>',
    'a <img src=x onerror=alert(1)> b <!-- c -->',
    '[run](javascript:alert(1))',
    '[file](file:///etc/hosts) ![x](data:image/png;base64,AA) me@example.com',
    'f+4~4 then d~b, 1+2*, b+3*, [4]6H',
    '[4]: charge',
    'one line\nand the next',
  ])('shows %j as typed', (text) => {
    const spans = spansOf(text);
    expect(wordsOf(spans)).toBe(text);
    expect(spans).toEqual(spans.map((span) => ({ text: span.text })));
  });

  it('links web addresses, and a picture without fetching it', () => {
    const links = spansOf('[a](https://a.test) http://b.test ![](https://c.test/c.png)');
    expect(links.filter(({ link }) => link)).toEqual([
      { text: 'a', link: 'https://a.test' },
      { text: 'http://b.test', link: 'http://b.test' },
      { text: 'https://c.test/c.png', link: 'https://c.test/c.png' },
    ]);
  });

  it.each(['>', '> - ', '*a ', '[a](', '`a``', '*'])('gets through a page of %j', (unit) => {
    const page = `${unit.repeat(20_000 / unit.length)}end`;
    expect(JSON.stringify(readMarkdown(page))).toContain('end');
  });
});

describe('check boxes', () => {
  it('passes over brackets in code and prose', () => {
    const page = (box) => `\`\`\`\n- [ ] a\n\`\`\`\r\nsee [ ] a\r\n\r\n- [ ] a\n  > 1. [${box}] a`;
    expect(toggleBox(page(' '), 1)).toBe(page('x'));
    expect(toggleBox(page('X'), 1)).toBe(page(' '));
    expect(toggleBox(page(' '), 2)).toBe(page(' '));
  });

  it('changes the tapped box and no other, on any page', () => {
    const pages = from(
      '\n- [ ] ',
      '- [x] ',
      '1. ',
      '[ ] ',
      'a',
      '\n',
      '  ',
      '\t',
      '> ',
      '```',
      '*',
    );
    fc.assert(
      fc.property(pages, (page) => {
        const ticks = (text) => boxesIn(readMarkdown(text)).map(({ checked }) => checked);
        const before = ticks(page);
        before.forEach((checked, at) => {
          expect(ticks(toggleBox(page, at))).toEqual(before.with(at, !checked));
        });
      }),
      SEEDED,
    );
  });
});

describe('the toolbar', () => {
  const apply = (name, marked) => {
    const [before, inside, after] = marked.split('|');
    const edited = FORMATS[name]({ before, inside, after });
    return [edited.before, edited.inside, edited.after].join('|');
  };

  it.each([
    ['bold', 'a |low |b', 'a **|low|** b'],
    ['bold', 'a **|low|** b', 'a |low| b'],
    ['code', '||', '`||`'],
    ['heading', 'a\nWa||ll\nb', 'a\n## Wall||\nb'],
    ['checkBox', '- |a\n\nb|', '- [ ] a\n\n- [ ] b||'],
    ['list', '- a||', 'a||'],
    ['link', '|guide|', '[guide](|https://|)'],
  ])('%s turns %j into %j', (name, before, after) => {
    expect(apply(name, before)).toBe(after);
  });
});

it('names a page by its first line', () => {
  expect(outlineOf('\n# **Wall** *game*\n---\n- [ ] [4]6H, see [this](https://a.test)')).toEqual({
    title: 'Wall game',
    preview: '[4]6H, see this',
  });
});

it('splits long text into pages that fit, losing nothing and halving no emoji', () => {
  expect(splitIntoPages('one two\n\nthree four', 16)).toEqual(['one two\n\n', 'three four']);
  fc.assert(
    fc.property(from('a', ' ', '\n', '👊'), fc.integer({ min: 2, max: 20 }), (text, limit) => {
      const pages = splitIntoPages(text, limit);
      expect(pages.join('')).toBe(text);
      expect(pages.every((page) => page.length <= limit && page.isWellFormed())).toBe(true);
    }),
    SEEDED,
  );
});

it('writes any note so that it reads back as the same text', () => {
  const line = from(...'ab1.)#*_~`<>[]()|&;\\-+=:! ').map((text) => text.trim() || 'a');
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 3 }), (lines) => {
      const [list] = readMarkdown(bulletList([lines.join('\n')]));
      expect(wordsOf(list.items[0].blocks[0].spans)).toBe(lines.join('\n'));
    }),
    SEEDED,
  );
});
