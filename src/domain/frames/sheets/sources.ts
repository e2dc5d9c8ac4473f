import { moveKeys } from '../moveKey';
import { meetCharacter, namedInFile } from './characterNames';
import { isComplete, proposeColumns, type Columns } from './columns';
import { readMoves, type Reading, type SheetFields } from './readMoves';
import type { Sheet } from './sheet';

/** A sheet on its way in, with the player's choices for it. */
export interface Source extends Reading {
  name: string;
  sheet: Sheet;
  columns: Columns;
  /** Whose moves they are, where the sheet does not say. */
  character: string;
  /** The lines of the rows that the player left out. */
  unticked: ReadonlySet<number>;
}

export interface CharacterMoves {
  character: string;
  moves: SheetFields[];
}

type Roster = readonly { name: string }[];

/** A sheet as the app proposes it: for the character it is named after, or else the open one. */
export function proposeSource(name: string, sheet: Sheet, roster: Roster = [], open = ''): Source {
  const columns = proposeColumns(sheet);
  const character = namedInFile(roster, name)?.name ?? open;
  return { name, sheet, columns, character, unticked: new Set(), ...readMoves(sheet, columns) };
}

export const asksCharacter = (source: Source): boolean =>
  source.moves.some((move) => !move.character);

/** Whether there is nothing to match or choose, so that no preview is needed. */
export function importsAtOnce(sources: readonly Source[], open: string): boolean {
  const isSettled = ({ character }: Source): boolean =>
    open ? character === open && sources.length === 1 : character !== '';
  return sources.every(
    (source) =>
      source.sheet.kind !== 'foreign' &&
      source.moves.length > 0 &&
      (!asksCharacter(source) || isSettled(source)),
  );
}

/** What the player must still settle before these can be imported. */
export function obstacleTo(sources: readonly Source[]): 'incomplete' | 'needsCharacter' | null {
  if (!sources.every(({ columns }) => isComplete(columns))) return 'incomplete';
  return sources.some((source) => !source.character.trim() && asksCharacter(source))
    ? 'needsCharacter'
    : null;
}

/** Sheets that share a header, and so one matching. A sheet without a header stands alone. */
export function groupByHeader(sources: readonly Source[]): [Source, ...Source[]][] {
  const groups = new Map<string | Source, [Source, ...Source[]]>();
  for (const source of sources) {
    const { header } = source.sheet;
    const key = header.length > 0 ? JSON.stringify([header, source.columns]) : source;
    groups.set(key, [...(groups.get(key) ?? []), source]);
  }
  return [...groups.values()];
}

export function toggleLines(source: Source, lines: readonly number[]): Source {
  const unticked = new Set(source.unticked);
  for (const line of lines) if (!unticked.delete(line)) unticked.add(line);
  return { ...source, unticked };
}

/** A move that two sheets both have is one move, and the later sheet has the say. */
function combine(sheets: readonly SheetFields[][]): SheetFields[] {
  if (sheets.length === 1) return sheets.flat();
  const byKey = new Map<string | undefined, SheetFields>();
  for (const moves of sheets) {
    const keys = moveKeys(moves);
    moves.forEach((move, at) => byKey.set(keys[at], { ...byKey.get(keys[at]), ...move }));
  }
  return [...byKey.values()];
}

/** The ticked moves by character, under the roster's spelling of any name that it knows. */
export function movesByCharacter(sources: readonly Source[], roster: Roster): CharacterMoves[] {
  const meet = meetCharacter(roster);
  const groups = new Map<string, Map<Source, SheetFields[]>>();
  for (const source of sources) {
    for (const { line, character, fields } of source.moves) {
      if (source.unticked.has(line)) continue;
      const name = meet(character || source.character.trim());
      const sheets = groups.get(name) ?? new Map<Source, SheetFields[]>();
      if (!sheets.has(source)) groups.set(name, sheets.set(source, []));
      sheets.get(source)?.push(fields);
    }
  }
  return [...groups].map(([character, sheets]) => ({
    character,
    moves: combine([...sheets.values()]),
  }));
}
