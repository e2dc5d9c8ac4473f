import type { Saved } from '../records';

export type Move = Saved<'moveRows'>;

export const FRAME_COLUMNS = ['startup', 'onBlock', 'onHit'] as const;
export type FrameColumn = (typeof FRAME_COLUMNS)[number];

/** A column's number, and the text it was read from. */
export type Frames<Column extends FrameColumn = FrameColumn> = Record<Column, number | null> &
  Record<`${Column}Text`, string>;

/** A frame cell as it was written or, for a move saved with a number alone, that number. */
export function frameText<Column extends FrameColumn>(
  move: Frames<NoInfer<Column>>,
  column: Column,
): string {
  const written: string = move[`${column}Text`];
  const frames: number | null = move[column];
  if (written || frames === null) return written;
  return frames > 0 && column !== 'startup' ? `+${frames}` : String(frames);
}
