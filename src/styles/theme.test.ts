import { darkTheme, lightTheme } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps %s text at a contrast of 4.5', (_, theme) => {
  const pairs = [
    [theme.onFill, theme.primary],
    [theme.onFill, theme.accent],
    [theme.onHeader, theme.header],
    ...Object.entries(theme.ink).flatMap(([tone, ink]) => [
      [ink, theme.page],
      [ink, theme.card],
      [ink, theme.tint[tone]],
      [theme.ink.muted, theme.tint[tone]],
    ]),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
