import { declarationOf, type Fields, type RecordType } from '../../domain/records';
import { fold } from '../../domain/text';
import type { SqlValue } from '../../platform/sqlDriver';
import { AMONG } from './among';

type Scalar = string | number | boolean | null;
type Columns<T extends RecordType> = Fields<T> & { id: string };
export type FieldName<T extends RecordType> = keyof Columns<T> & string;

/** Selects among a type's live records. A condition that is `undefined` does not apply. */
export interface Query<T extends RecordType> {
  /** Each field equals the value, or one of the values. */
  where?: { [K in keyof Columns<T>]?: Columns<T>[K] | readonly Columns<T>[K][] };
  /** Each list field, such as `tags`, holds the value. */
  has?: { [K in FieldName<T>]?: string | number };
  /** Every word occurs in the record's text, whatever the case, accents or width. */
  matching?: string;
  /** Inclusive bounds on the type's `sortBy` field. */
  from?: string | number;
  to?: string | number;
  descending?: boolean;
  limit?: number;
}

export interface Clause {
  sql: string;
  params: SqlValue[];
}

const NAME_KEY = 'name_key';

/** The SQL for a field: its indexed column where it has one. */
export function columnOf(type: RecordType, field: string): string {
  const { parents, filedUnder, schema } = declarationOf(type);
  if (field === 'id') return 'id';
  if (!(field in schema.entries)) throw new Error(`${type} has no field ${field}`);
  if (field === 'gameId') return 'game_id';
  if (field === parents?.[0]) return 'parent_id';
  if (field === parents?.[1]) return 'second_parent_id';
  if (field === filedUnder) return NAME_KEY;
  return `json_extract(fields, '$.${field}')`;
}

/** A condition that the record's words contain the folded text. `%` and `_` are plain text. */
export function contains(folded: string): Clause {
  return { sql: `search LIKE ? ESCAPE '\\'`, params: [`%${folded.replace(/[\\%_]/g, '\\$&')}%`] };
}

function asStored(column: string, value: Scalar): SqlValue {
  if (typeof value === 'boolean') return +value;
  return typeof value === 'string' && column === NAME_KEY ? fold(value) : value;
}

function equals(column: string, wanted: Scalar | Scalar[]): Clause {
  if (wanted === null) return { sql: `${column} IS NULL`, params: [] };
  if (!Array.isArray(wanted)) return { sql: `${column} = ?`, params: [asStored(column, wanted)] };
  const among = `${column} ${AMONG}`;
  return {
    sql: wanted.includes(null) ? `(${among} OR ${column} IS NULL)` : among,
    params: [JSON.stringify(wanted.map((value) => asStored(column, value)))],
  };
}

const given = <Value>(conditions: object = {}): [string, Value][] =>
  Object.entries(conditions).filter(([, value]) => value !== undefined);

/** From the narrowest column to the widest. SQLite has no statistics here to choose by. */
const INDEXES = [
  ['id', 'sqlite_autoindex_records_1'],
  ['parent_id', 'records_by_parent'],
  ['second_parent_id', 'records_by_second_parent'],
] as const;

/** The `FROM … WHERE …` of a query. */
export function sourceOf<T extends RecordType>(type: T, query: Query<T>): Clause {
  const where = new Map(
    given<Scalar | Scalar[]>(query.where).map(([field, value]) => [columnOf(type, field), value]),
  );
  const clauses: Clause[] = [
    { sql: 'type = ? AND deleted = 0', params: [type] },
    ...[...where].map(([column, value]) => equals(column, value)),
    ...given<SqlValue>(query.has).map(([field, value]) => ({
      sql: `? IN (SELECT value FROM json_each(${columnOf(type, field)}))`,
      params: [value],
    })),
    ...fold(query.matching ?? '')
      .split(' ')
      .filter(Boolean)
      .map(contains),
  ];
  if (query.from !== undefined) clauses.push({ sql: 'sort_key >= ?', params: [query.from] });
  if (query.to !== undefined) clauses.push({ sql: 'sort_key <= ?', params: [query.to] });

  const index = INDEXES.find(([column]) => where.get(column))?.[1];
  const table = index ? `records INDEXED BY ${index}` : 'records';
  return {
    sql: `FROM ${table} WHERE ${clauses.map((clause) => clause.sql).join(' AND ')}`,
    params: clauses.flatMap((clause) => clause.params),
  };
}
