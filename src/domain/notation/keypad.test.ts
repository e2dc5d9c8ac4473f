import fc from 'fast-check';
import { DIGIT_BUTTONS, NUMPAD_BUTTONS, pressKey, usualButtons } from './keypad';
import { readNotation } from './readNotation';

const way = (direction) => ({ kind: 'direction', direction });
const button = (text) => ({ kind: 'button', text });
const lead = (text) => ({ kind: 'lead', text });
const plus = { kind: 'mark', text: '+' };
const hold = { kind: 'hold' };
const erase = { kind: 'erase' };
const press = (style, keys, text = '') =>
  keys.reduce((typed, key) => pressKey(typed, key, style), text);

it.each([
  ['numpad', '236P', [way(2), way(3), way(6), button('P')]],
  ['numpad', '[4]6H', [way(4), hold, way(6), button('H')]],
  ['numpad', 'c.S > 2H', [lead('c.'), button('S'), way(2), button('H')]],
  ['numpad', '360MP+MK', [lead('360'), button('MP'), plus, button('MK')]],
  ['tekken', 'f,n,d,df+2', [way(6), way(5), way(2), way(3), button('2')]],
  ['tekken', 'df+1,2 > WS4', [way(3), button('1'), button('2'), lead('WS'), button('4')]],
  ['tekken', 'H.2+3', [lead('H.'), button('2'), plus, button('3')]],
  ['tekken', 'f,F+2*', [way(6), way(6), hold, button('2'), hold]],
  ['nrs', 'B1, DF1', [way(4), button('1'), way(2), way(6), button('1')]],
])('%s: types %s', (style, text, keys) => {
  expect(press(style, keys)).toBe(text);
});

it.each([
  ['numpad', NUMPAD_BUTTONS.flatMap(({ labels }) => labels), [1, 2, 3, 4, 5, 6, 7, 8, 9]],
  ['tekken', DIGIT_BUTTONS, [1, 2, 3, 4, 5, 6, 7, 8, 9]],
  ['nrs', DIGIT_BUTTONS, [1, 2, 3, 4, 6, 7, 8, 9]],
])('%s: draws the keys that were pressed, and erases them one by one', (style, labels, ways) => {
  const move = fc
    .tuple(fc.array(fc.constantFrom(...ways), { maxLength: 5 }), fc.constantFrom(...labels))
    .map(([directions, label]) => [...directions.map(way), button(label)]);
  fc.assert(
    fc.property(fc.array(move, { minLength: 1 }), (moves) => {
      const keys = moves.flat();
      const drawn = readNotation(press(style, keys), style)
        .flatMap(({ signs }) => signs)
        .filter(({ kind }) => kind !== 'join');
      expect(drawn.map((sign) => sign.direction ?? sign.label)).toEqual(
        keys.map((key) => key.direction ?? key.text),
      );
      expect(press(style, [...keys, erase])).toBe(press(style, keys.slice(0, -1)));
      expect(press(style, [...keys, ...keys.slice(1).map(() => erase)])).toBe(
        press(style, keys.slice(0, 1)),
      );
    }),
    { seed: 623 },
  );
});

it('erases an emoji whole', () => {
  expect(press('numpad', [erase], '5P👊')).toBe('5P');
});

it('offers the buttons of the game', () => {
  const first = (name) => NUMPAD_BUTTONS[usualButtons(name)].labels[0];
  expect(['Street Fighter 6', 'Guilty Gear Strive', 'KOF XV', 'Unheard of'].map(first)).toEqual([
    'LP',
    'P',
    'A',
    'LP',
  ]);
});
