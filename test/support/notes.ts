import { button, download } from './browser';

/** Chooses from the More menu of the open matchup or page. */
export async function choose(page, action) {
  await button(page, 'More').last().click();
  await button(page, action).click();
}

/** Exports the open matchup or notebook, and returns the file's text. */
export async function exportMarkdown(page) {
  await button(page, 'More').first().click();
  return download(page, 'Export as Markdown');
}

/** Starts a word in an input method without confirming it, and returns the keyboard to go on with. */
export async function compose(page, text) {
  const keyboard = await page.context().newCDPSession(page);
  const caret = { selectionStart: text.length, selectionEnd: text.length };
  await keyboard.send('Input.imeSetComposition', { text, ...caret });
  return keyboard;
}
