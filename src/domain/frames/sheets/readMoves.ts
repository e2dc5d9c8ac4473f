import * as v from 'valibot';
import { MOVE_LIMITS } from '../../records/frames';
import { characterName } from '../../records/games';
import { costNoter } from '../meterCost';
import { FRAME_COLUMNS, type Frames, type Move } from '../move';
import { readCell } from '../readCell';
import { playerName } from './characterNames';
import type { Columns } from './columns';
import { ROLES, type Role } from './headings';
import { usualWidth, type Sheet, type SheetRow } from './sheet';

const TEXT_ROLES = ['damage', 'hitLevel', 'notes', 'myNotes'] as const;

/** A move's fields as far as its sheet has columns for them. */
export type SheetFields = Pick<Move, 'input' | 'name'> &
  Partial<Frames & Pick<Move, (typeof TEXT_ROLES)[number]>>;

export interface SheetMove {
  line: number;
  /** Empty where the sheet does not say. */
  character: string;
  fields: SheetFields;
}

export type SkipReason = 'tooFewColumns' | 'tooManyColumns' | 'noInput' | 'tooLong';

export interface Reading {
  moves: SheetMove[];
  skipped: (SheetRow & { reason: SkipReason })[];
}

const LONGEST: Partial<Record<Role, number>> = {
  input: MOVE_LIMITS.label,
  name: MOVE_LIMITS.label,
  notes: MOVE_LIMITS.notes,
  myNotes: MOVE_LIMITS.myNotes,
};

/** Makes the check that a row's cells line up with the sheet's columns. */
function widthCheck(
  { header, kind, rows }: Sheet,
  columns: Columns,
): (cells: readonly string[]) => SkipReason | undefined {
  const usual = usualWidth(rows.map(({ cells }) => cells)).width;
  const full = header.length || usual;
  const named = header.length > 0 ? header.findLastIndex(Boolean) + 1 : usual;
  const lastFrame = Math.max(...FRAME_COLUMNS.map((role) => columns[role] ?? 0));
  // Some programs leave off each row's trailing empty cells.
  const ragged =
    kind === 'foreign' &&
    rows.filter(({ cells }) => cells.length > lastFrame && cells.length < named).length > 1;
  return (cells) => {
    if (cells.length < named && !ragged) return 'tooFewColumns';
    // An unquoted `1,2` pushes every figure into the wrong column.
    const overflows = cells.length > Math.max(full, usual) || cells.slice(full).some(Boolean);
    return overflows ? 'tooManyColumns' : undefined;
  };
}

/** One cell alone on its row, unless that cell is an input such as `214K`. */
function isSectionHeading(cells: readonly string[], input: string): boolean {
  return cells.filter(Boolean).length === 1 && !(/\d/.test(input) && !/\p{L}{4}/u.test(input));
}

const UNIT = /^([([]?(-|f|frames?|フレーム)[)\]]?)?$/i;
const TOTAL = /^(totals?|sum|average|合計|平均)$/i;

/** The header again, a row of units under it, or a row of totals. */
function isFurniture(cells: readonly string[], header: readonly string[]): boolean {
  return (
    TOTAL.test(cells[0] ?? '') ||
    (cells[0] === '' && cells.every((cell) => UNIT.test(cell))) ||
    (header.length > 0 && header.every((heading, at) => at === 0 || heading === (cells[at] ?? '')))
  );
}

function fieldsOf(cell: (role: Role) => string, columns: Columns, keepsName: boolean): SheetFields {
  const input = cell('input') || cell('name');
  const fields: SheetFields = {
    input,
    name: keepsName || cell('name') !== input ? cell('name') : '',
  };
  for (const role of FRAME_COLUMNS) {
    if (columns[role] === undefined) continue;
    fields[role] = readCell(role, cell(role));
    fields[`${role}Text`] = cell(role);
  }
  for (const role of TEXT_ROLES) {
    if (columns[role] !== undefined || cell(role)) fields[role] = cell(role);
  }
  return fields;
}

/** Turns a sheet's rows into moves, and says why each row that it skips is not one. */
export function readMoves(sheet: Sheet, columns: Columns): Reading {
  const reading: Reading = { moves: [], skipped: [] };
  const checkWidth = widthCheck(sheet, columns);
  const costOf = costNoter(sheet.header, sheet.rows);
  const exported = sheet.kind === 'exported';
  // A character is often written once, in a cell merged down the side of their moves.
  let character = { written: '', name: '', fits: true };

  for (const row of sheet.rows) {
    const { line, cells } = row;
    if (!exported && isFurniture(cells, sheet.header)) continue;
    const matched = (role: Role): string => cells[columns[role] ?? cells.length] ?? '';
    const notes = [costOf(cells), matched('notes')].filter(Boolean).join('\n');
    const cell = (role: Role): string => (role === 'notes' ? notes : matched(role));
    const isHeading = sheet.kind === 'foreign' && isSectionHeading(cells, cell('input'));
    let reason = isHeading ? undefined : checkWidth(cells);

    const written = cell('character');
    if (!reason && written && written !== character.written) {
      const name = exported ? written : playerName(written);
      character = { written, name, fits: v.is(characterName, name) };
    }
    if (isHeading) continue;

    const tooLong = ROLES.some((role) => cell(role).length > (LONGEST[role] ?? MOVE_LIMITS.cell));
    if (!cell('input') && !cell('name')) reason ??= 'noInput';
    if (tooLong || !character.fits) reason ??= 'tooLong';
    if (reason) reading.skipped.push({ ...row, reason });
    else
      reading.moves.push({
        line,
        character: character.name,
        fields: fieldsOf(cell, columns, exported),
      });
  }
  return reading;
}

const STAT =
  /^(health|vitality|stun|taunt|weight|(\w+ )?(jump|dash|walk)( \w+)?|体力|スタン値|挑発|.*(ジャンプ|ダッシュ))$/i;

/** Whether a row gives a character's figure, as `health, 1050` does, rather than a move. */
export function isStat({ input, name, onBlockText, onHitText }: SheetFields): boolean {
  if (onBlockText || /^[+-]?\d/.test(onHitText ?? '')) return false;
  if (!name) return /^(health|vitality|stun|体力|スタン値)$/i.test(input);
  return STAT.test(name) && /^(?!(44|66)$)\d{2,}[\d\s()+]*$/.test(input);
}
