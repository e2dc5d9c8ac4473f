/** Text as it is compared and searched: case, Latin accents, width and spacing do not count. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The start of a long text, for a label. It never ends on half an emoji. */
export function shorten(text: string, most: number): string {
  return text.length > most ? `${text.slice(0, most).replace(/[\ud800-\udbff]$/, '')}…` : text;
}

/** Keeps the first spelling of each name. */
export function distinctNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of names) {
    const key = fold(name);
    if (key && !spellings.has(key)) spellings.set(key, name.trim());
  }
  return [...spellings.values()];
}

/** Reads a typed or pasted list, such as tags or a roster. */
export function splitList(text: string): string[] {
  return distinctNames(text.split(/[,;、，；\t\r\n]/));
}

/**
 * Reads a whole number as people type it: `25,000`, `25.000`, `２５０００`, `−9`.
 * Empty text is null. Anything else is NaN, which every record's validation refuses.
 */
export function readWholeNumber(text: string): number | null {
  const plain = text
    .normalize('NFKC')
    .replace(/[−–ー]/g, '-')
    .trim();
  if (plain === '') return null;
  const wellFormed = /^[+-]?(\d+|[1-9]\d{0,2}([,.' ])\d{3}(\2\d{3})*)$/.test(plain);
  return wellFormed ? Number(plain.replace(/[,.' ]/g, '')) || 0 : NaN;
}
