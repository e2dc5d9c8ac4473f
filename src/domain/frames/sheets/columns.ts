import { FRAME_COLUMNS, type FrameColumn } from '../move';
import { readCell } from '../readCell';
import { headingKey, HEADINGS, ROLES, type Role } from './headings';
import { usualWidth, type Sheet } from './sheet';

/** Which column holds each role. */
export type Columns = Partial<Record<Role, number>>;

const SAMPLE_ROWS = 200;
/** Headings that hold frames in some sheets and the hit level in others. */
const TWO_FACED = /^(guard|ガード|block|hit)$/;
const HIT_LEVEL = /^[*\s]*((high|mid|low|all|overhead|throw|s?[hml]|t)\b|[上中下投])/i;

/** Each column's first values, leaving out blanks and their stand-ins. */
export function samplesOf({ header, rows }: Sheet): string[][] {
  const sample = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  return Array.from({ length: header.length || usualWidth(sample).width }, (_, at) =>
    sample.map((cells) => cells[at] ?? '').filter((cell) => !/^(-*|n\/a)$/i.test(cell)),
  );
}

const mostly = (values: readonly string[], test: (value: string) => boolean): boolean =>
  values.filter(test).length * 2 > values.length;

const holdsLevels = (values: readonly string[]): boolean =>
  mostly(values, (value) => HIT_LEVEL.test(value));

const holdsFrames = (values: readonly string[], column: FrameColumn): boolean =>
  mostly(values, (value) => readCell(column, value) !== null);

function matchByHeading(header: readonly string[], samples: readonly string[][]): Columns {
  const free = header.map(headingKey);
  const columns: Columns = {};
  for (const role of ROLES) {
    const fits = (key: string, at: number): boolean =>
      role === 'hitLevel'
        ? !!HEADINGS.hitLevel[0]?.test(key) || holdsLevels(samples[at] ?? [])
        : !TWO_FACED.test(key) || !holdsLevels(samples[at] ?? []);
    const found = HEADINGS[role]
      .map((name) => free.findIndex((key, at) => name.test(key) && fits(key, at)))
      .find((at) => at >= 0);
    if (found === undefined) continue;
    columns[role] = found;
    free[found] = '';
  }
  return columns;
}

function meanAdvantage(values: readonly string[]): number {
  const frames = values.flatMap((value) => readCell('onHit', value) ?? []);
  return frames.reduce((sum, value) => sum + value, 0) / frames.length;
}

/** Without headings: the input leads, startup follows, and a move is worse on block than on hit. */
function matchByValues(samples: readonly string[][]): Columns {
  const [input, ...rest] = samples
    .map((values, at) => ({ values, at }))
    .filter(({ values }) => values.length > 0);
  const startup =
    rest.find(({ values }) => mostly(values, (value) => /^i\d/i.test(value))) ??
    rest.find(({ values }) => holdsFrames(values, 'startup'));
  const after = rest.filter(({ at }) => at > (startup?.at ?? 0));
  const figures = after.filter(({ values }) =>
    values.some((value) => readCell('onHit', value) !== null),
  );
  const signed = figures.filter(({ values }) => values.some((value) => /^[+−±-]/.test(value)));
  const [onBlock, onHit] = (signed.length > 1 ? signed : figures)
    .slice(0, 2)
    .sort((a, b) => meanAdvantage(a.values) - meanAdvantage(b.values));
  const notes =
    samples.length === 5
      ? after.find((column) => column.at === 4 && column !== onBlock && column !== onHit)
      : undefined;
  return {
    input: input?.at,
    startup: startup?.at,
    onBlock: onBlock?.at,
    onHit: onHit?.at,
    notes: notes?.at,
  };
}

/** The matching that the preview starts from. */
export function proposeColumns(sheet: Sheet): Columns {
  const samples = samplesOf(sheet);
  const named = matchByHeading(sheet.header, samples);
  if (isComplete(named)) return named;
  const guessed = matchByValues(samples);
  const missing: Role[] = [
    ...(namesMoves(named) ? [] : ['input' as const]),
    ...(hasFrames(named) ? [] : FRAME_COLUMNS),
  ];
  const taken = Object.values(named);
  for (const role of missing)
    if (!taken.some((at) => at === guessed[role])) named[role] = guessed[role];
  return named;
}

const namesMoves = (columns: Columns): boolean => (columns.input ?? columns.name) !== undefined;
const hasFrames = (columns: Columns): boolean =>
  FRAME_COLUMNS.some((role) => columns[role] !== undefined);

/** Whether enough is matched to make moves of: an input or a name, and some frames. */
export const isComplete = (columns: Columns): boolean => namesMoves(columns) && hasFrames(columns);

/** Gives a column to a role, taking it from any role that had it. */
export function withColumn(columns: Columns, role: Role, column: number | undefined): Columns {
  const others = Object.entries(columns).filter(([, at]) => at !== column);
  return { ...Object.fromEntries(others), [role]: column };
}
