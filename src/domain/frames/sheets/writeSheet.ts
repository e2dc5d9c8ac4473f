import Papa from 'papaparse';
import { frameText, type Move } from '../move';
import { guard } from './formulaGuard';
import { ROLES, type Role } from './headings';

/** Moves as a CSV that imports back unchanged. Its byte-order mark tells Excel that it is UTF-8. */
export function writeSheet(moves: readonly (Move & { character: string })[]): string {
  const rows = moves.map((move) => {
    const cells: Record<Role, string> = {
      ...move,
      startup: frameText(move, 'startup'),
      onBlock: frameText(move, 'onBlock'),
      onHit: frameText(move, 'onHit'),
    };
    return ROLES.map((role) => guard(cells[role].trim()));
  });
  const quotes = (cell: string): boolean => /[;\t]/.test(cell);
  return `\uFEFF${Papa.unparse([[...ROLES], ...rows], { quotes })}\r\n`;
}
