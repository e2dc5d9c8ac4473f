import { readFileSync } from 'node:fs';

export const YOUTUBE_LINK = 'https://youtu.be/aB3dE6gH9jK';

/** Stands in for the system's file dialog, with a real handle on a file in the browser's storage. */
export function pickerGives(page, name) {
  const bytes = [...readFileSync('test/fixtures/set.webm')];
  return page.evaluate(
    async ([fileName, content]) => {
      const folder = await navigator.storage.getDirectory();
      const handle = await folder.getFileHandle(fileName, { create: true });
      await new Blob([new Uint8Array(content)]).stream().pipeTo(await handle.createWritable());
      window.showOpenFilePicker = async () => [handle];
    },
    [name, bytes],
  );
}

/** Keeps links from opening, and returns a function that lists them. */
export async function catchOpenedLinks(page) {
  await page.evaluate(() => {
    window.openedLinks = [];
    window.open = (url) => void window.openedLinks.push(url);
  });
  return () => page.evaluate(() => window.openedLinks);
}
