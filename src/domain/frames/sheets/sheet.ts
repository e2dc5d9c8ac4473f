import Papa from 'papaparse';
import { Refusal } from '../../refusal';
import { unguard } from './formulaGuard';
import { countHeadings, headerKind, type HeaderKind } from './headings';

const MOST_MEGABYTES = 20;
const MOST_ROWS = 50_000;
const MOST_COLUMNS = 500;
/** A spreadsheet can save every one of its empty rows. Only lines past these count as rows. */
const SPARE_LINES = 2 ** 20;
const DELIMITERS = ['\t', ';', '|', ','];
/** The header is looked for among this many rows, within this many characters. */
const OPENING = { rows: 30, characters: 6000 };

export interface SheetRow {
  /** The line of the file that the row starts on. */
  line: number;
  cells: string[];
}

export interface Sheet {
  /** Empty when the sheet has no header. */
  header: string[];
  kind: HeaderKind;
  /** What follows the header, without blank rows. */
  rows: SheetRow[];
}

export function checkSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 2 ** 20)
    throw new Refusal('frameImport.refused.tooLarge', { limit: MOST_MEGABYTES });
}

export function checkRowCount(rows: number): void {
  if (rows > MOST_ROWS) throw new Refusal('frameImport.refused.tooManyRows', { limit: MOST_ROWS });
}

export function decodeSheet(bytes: Uint8Array): string {
  checkSize(bytes.length);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('frameImport.refused.notText');
  }
}

/** The number of cells that most rows of several cells have, and how many rows have it. */
export function usualWidth(rows: readonly (readonly string[])[]): { width: number; count: number } {
  const counts = new Map<number, number>();
  for (const { length } of rows) if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  const [width = 1, count = 0] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return { width, count };
}

/** Inputs and notes are full of commas, so the delimiter that reveals a header beats an even split. */
function delimiterOf(text: string): string | undefined {
  const opening = text.trimStart().slice(0, OPENING.characters);
  const trials = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(opening, {
      delimiter,
      newline: '\n',
      preview: OPENING.rows,
    }).data;
    return {
      delimiter,
      headings: findNamedHeader(rows)?.headings ?? 0,
      even: usualWidth(rows).count,
    };
  });
  return trials.sort((a, b) => b.headings - a.headings || b.even - a.even)[0]?.delimiter;
}

/** Blank, or the rule or fence of a table copied from a chat. */
const isBlank = (cell: string): boolean => cell === '' || /^(:?-{3,}:?|```\w*)$/.test(cell);

function splitRows(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = 1;
  let from = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: '\n',
    step: ({ data, errors, meta }) => {
      // After a stray quote there is no telling where the following rows begin.
      if (errors.length > 0) throw new Refusal('frameImport.refused.strayQuote', { line });
      if (data.length > MOST_COLUMNS)
        throw new Refusal('frameImport.refused.tooManyColumns', { line, limit: MOST_COLUMNS });
      const cells = data.map((cell) => unguard(cell.trim()));
      if (!cells.every(isBlank)) rows.push({ line, cells });
      checkRowCount(Math.max(rows.length - OPENING.rows, line - SPARE_LINES));
      line += text.slice(from, meta.cursor).split('\n').length - 1;
      from = meta.cursor;
    },
  });
  return rows;
}

const isFigure = (cell: string): boolean => /^\s*[i+−-]?\d+f?\s*$/i.test(cell);

/** The row that names the most roles, if any names two. */
function findNamedHeader(
  rows: readonly (readonly string[])[],
): { at: number; headings: number } | undefined {
  return rows
    .map((cells, at) => ({
      at,
      headings: cells.length < 2 || cells.some(isFigure) ? 0 : countHeadings(cells),
    }))
    .filter(({ headings }) => headings > 1)
    .sort((a, b) => b.headings - a.headings)[0];
}

/** Parts the header from the rows under it, and drops any title above. */
function findHeader(rows: SheetRow[]): Pick<Sheet, 'header' | 'rows'> {
  const opening = rows.slice(0, OPENING.rows).map(({ cells }) => cells);
  const first = opening.findIndex((cells) => cells.filter(Boolean).length > 1);
  if (first < 0) throw new Refusal('frameImport.refused.noTable');
  // Headings in an unknown language still stand out by having no digits.
  const unnamed = opening[first]?.some((cell) => /\p{Nd}/u.test(cell)) ? -1 : first;
  const at = findNamedHeader(opening)?.at ?? unnamed;
  const header = opening[at] ?? [];
  return { header, rows: rows.slice(at + 1) };
}

/** Reads a file's text, or cells pasted from a spreadsheet. */
export function readSheet(text: string): Sheet {
  checkSize(text.length);
  if (text.includes('\0')) throw new Refusal('frameImport.refused.notText');
  const { header, rows } = findHeader(
    splitRows(text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n')),
  );
  if (rows.length === 0) throw new Refusal('frameImport.refused.noRows');
  checkRowCount(rows.length);
  return { header, kind: headerKind(header), rows };
}
