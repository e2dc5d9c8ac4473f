import type { Clause } from '../database/query';

const joined = (clauses: readonly Clause[], word: string, none: string): Clause => ({
  sql: `(${clauses.map(({ sql }) => sql).join(word) || none})`,
  params: clauses.flatMap(({ params }) => params),
});

export const allOf = (clauses: readonly Clause[]): Clause => joined(clauses, ' AND ', '1');
export const anyOf = (clauses: readonly Clause[]): Clause => joined(clauses, ' OR ', '0');

/** SQL's own `unmarked`. It is slow, so a cheap pattern goes before it. */
const unmarked = (column: string): string =>
  [...' +/.'].reduce((sql, mark) => `replace(${sql}, '${mark}', '')`, column);

/** A pattern for the characters in order. A wildcard among them only lets more through. */
const inOrder = (bare: string): string => `${[...bare].slice(0, 8).join('%')}%`;

/** A condition that the record's words hold an unmarked input, with or without its marks. */
export const spells = (bare: string): Clause => ({
  sql: `(search LIKE ? AND instr(${unmarked('search')}, ?))`,
  params: [`%${inOrder(bare)}`, bare],
});

/** A condition that a move's input, with which its words begin, is this one but for its marks. */
export const inputIs = (bare: string): Clause => ({
  sql: `(search LIKE ? AND
    ${unmarked(`substr(search, 1, length(json_extract(fields, '$.input')))`)} = ?)`,
  params: [inOrder(bare), bare],
});
