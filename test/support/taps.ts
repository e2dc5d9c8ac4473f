/** Runs the steps, and returns how many taps the page received meanwhile. */
export async function countTaps(page, steps) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.onTap ??= () => globalThis.taps++;
    addEventListener('pointerdown', globalThis.onTap, true);
  });
  await steps();
  return page.evaluate('taps');
}
