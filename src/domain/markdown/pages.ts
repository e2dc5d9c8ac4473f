import { LINE_MARK } from './formats';

/** The first two lines of a page without their marks, for a list of pages. */
export function outlineOf(opening: string): { title?: string; preview?: string } {
  const [title, preview] = opening
    .split('\n')
    .map((line) =>
      line
        .replace(/^[\s>]+/, '')
        .replace(LINE_MARK, '')
        .replace(/\[([^[\]]+)\]\([^()]*\)/g, '$1')
        .replace(/\*\*|~~|`/g, '')
        .replace(/(^|\s)([*_])([^*_]+)\2/g, '$1$3')
        .trim(),
    )
    .filter((line) => /[^-=#|:\s]/.test(line));
  return { title, preview };
}

/** Cuts text into pages within a limit, between paragraphs where it can. Nothing is left out. */
export function splitIntoPages(text: string, limit: number): string[] {
  const pages: string[] = [];
  let rest = text;
  while (rest.length > limit) {
    const fits = rest.slice(0, limit).replace(/[\ud800-\udbff]$/, '');
    const end = ['\n\n', '\n', ' ']
      .map((gap) => fits.lastIndexOf(gap) + gap.length)
      .find((at) => at > limit / 2);
    const page = fits.slice(0, end);
    pages.push(page);
    rest = rest.slice(page.length);
  }
  return [...pages, rest];
}
