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

/** Taps one spot twice at a thumb's pace, whatever the first tap puts there. */
export async function doubleTap(control) {
  const page = control.page();
  await control.click();
  await page.waitForTimeout(150);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

/** Taps a control twice before the app can draw again. */
export const tapTwiceAtOnce = (control) =>
  control.evaluate((element) => {
    element.click();
    element.click();
  });
