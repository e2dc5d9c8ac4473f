/**
 * Runs in the page. Lists what is wrong with the layout of the dialog or screen in front: small
 * targets, and whatever is cut off, broken mid-word, off the side or on top of something else.
 * Only the texts in `previews` may end in an ellipsis.
 */
export function layoutFaults(previews) {
  const TARGET = 44;
  const SLACK = 1.5;
  const CONTROLS = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider']
    .map((role) => `[role=${role}]`)
    .concat('button', 'a[href]', 'input', 'textarea')
    .join();
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set();
  const nameOf = (element) => `“${(element.ariaLabel ?? element.textContent).slice(0, 60)}”`;
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const isOneLine = (element) => getComputedStyle(element).whiteSpace === 'nowrap';
  const scrolls = (overflow) => ['auto', 'scroll'].includes(overflow);

  function linesOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    // A font's box is taller than its letters.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.6));
  }

  /** Checks a box against each one around it, and returns the nearest that scrolls. */
  function checkFit(element, box) {
    let [across, down, scroller] = [true, true, null];
    for (let around = element; around; around = around.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(around);
      if (['inline', 'contents'].includes(display)) continue;
      if (around !== element && (scrolls(overflowX) || scrolls(overflowY))) scroller ??= around;
      across &&= around === element || !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      if (overflowX === 'visible' && !around.matches(`${CONTROLS},html`)) continue;
      const { left, right, top, bottom } = around.getBoundingClientRect();
      if (across && (box.left < left - SLACK || box.right > right + SLACK))
        faults.add(`${nameOf(element)} is cut at the side`);
      if (down && (box.top < top - SLACK || box.bottom > bottom + SLACK))
        faults.add(`${nameOf(element)} is cut short`);
    }
    return scroller;
  }

  function checkPlaces(pieces) {
    const placed = pieces.map(([element, box]) => [element, box, checkFit(element, box)]);
    for (const [at, [one, a, scroller]] of placed.entries()) {
      for (const [other, b, itsScroller] of placed.slice(at + 1)) {
        const wide = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const high = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        // A search box holds its own Clear button.
        const outer = one.role === 'searchbox' ? one.parentElement : one;
        const nested = outer.contains(other) || other.contains(one);
        if (scroller === itsScroller && !nested && wide > SLACK && high > SLACK)
          faults.add(`${nameOf(one)} overlaps ${nameOf(other)}`);
      }
    }
  }

  const words = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!isShown(node.parentElement) || node.parentElement.matches('textarea')) continue;
    if (previews.includes(node.data) && isOneLine(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{Script=Latin}\d]+|\S/gu)) {
      const lines = linesOf(node, index, index + word.length);
      if (new Set(lines.map(({ y }) => y)).size > 1) faults.add(`“${word}” is broken across lines`);
      words.push(...lines.map((line) => [node.parentElement, line]));
    }
  }
  checkPlaces(words);

  // A link inside a sentence is as large as its words.
  const targets = [...root.querySelectorAll(CONTROLS)]
    .filter((control) => isShown(control) && getComputedStyle(control).display !== 'inline')
    .map((control) => [control, control.getBoundingClientRect()]);
  for (const [control, { width, height }] of targets) {
    if (Math.round(Math.min(width, height)) < TARGET)
      faults.add(`${nameOf(control)} is only ${Math.round(width)} by ${Math.round(height)}`);
  }
  checkPlaces(targets);
  return [...faults];
}
