import { readFileSync, statSync } from 'node:fs';
import type { FrameColumn } from '../../src/domain/frames/move';
import { isComplete } from '../../src/domain/frames/sheets/columns';
import { checkSize, decodeSheet, readSheet } from '../../src/domain/frames/sheets/sheet';
import { proposeSource } from '../../src/domain/frames/sheets/sources';
import { Refusal } from '../../src/domain/refusal';

interface Proposal {
  /** The character is null where the file does not say. */
  moves: ({ character: string | null; input: string } & Record<FrameColumn, number | null>)[];
  skipped: number;
}

/** What the import preview would start from. */
export function inspectFrames(path: string): Proposal {
  checkSize(statSync(path).size);
  const { columns, moves, skipped } = proposeSource(
    path,
    readSheet(decodeSheet(readFileSync(path))),
  );
  if (!isComplete(columns)) throw new Refusal('frameImport.incomplete');
  return {
    moves: moves.map(
      ({ character, fields: { input, startup = null, onBlock = null, onHit = null } }) => ({
        character: character || null,
        input,
        startup,
        onBlock,
        onHit,
      }),
    ),
    skipped: skipped.length,
  };
}
