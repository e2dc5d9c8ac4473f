import { unmarked } from '../../domain/liveNotation/spellings';
import { variantsOf } from '../../domain/search/query';
import { contains, type Clause } from '../database/query';

const joined = (clauses: readonly Clause[], word: string, none: string): Clause => ({
  sql: `(${clauses.map(({ sql }) => sql).join(word) || none})`,
  params: clauses.flatMap(({ params }) => params),
});

export const allOf = (clauses: readonly Clause[]): Clause => joined(clauses, ' AND ', '1');
export const anyOf = (clauses: readonly Clause[]): Clause => joined(clauses, ' OR ', '0');

/** A column without these marks. That is slow, so a cheap pattern always goes before it. */
const without = (marks: string, column: string): string =>
  [...marks].reduce((sql, mark) => `replace(${sql}, '${mark}', '')`, column);

/** A pattern for the first characters in order. A wildcard among them only lets more through. */
const inOrder = (bare: string): string => `${[...bare].slice(0, 8).join('%')}%`;

/** A condition that the record's words hold an unmarked input, with or without its marks. */
export const spells = (bare: string): Clause => ({
  sql: `(search LIKE ? AND instr(${without(' +/.', 'search')}, ?))`,
  params: [`%${inOrder(bare)}`, bare],
});

/** A condition that a move's input, with which its words begin, is this key but for any marks. */
export function inputIs(key: string): Clause {
  const bare = unmarked(key).replaceAll(',', '');
  const input = `substr(search, 1, length(json_extract(fields, '$.input')))`;
  return {
    sql: `(search LIKE ? AND ${without(' +/.,', input)} = ?)`,
    params: [inOrder(bare), bare],
  };
}

/** A condition that the record's words hold a folded word in one of its variants. */
export function holds(word: string): Clause {
  const variants = variantsOf(word);
  if (variants.length === 1) return contains(word);
  // Every variant has the last letter before a mark or the first button.
  const joint = unmarked(word).replace(/^.*([a-z])(\d).*$/, '*$1[+.$2]*');
  return allOf([{ sql: 'search GLOB ?', params: [joint] }, anyOf(variants.map(contains))]);
}

/** A condition that a note, a tech or a replay is about a character. A replay's notes are too. */
export const isAbout = (characterId: string): Clause => ({
  sql: `CASE type
    WHEN 'moveRows' THEN 0
    WHEN 'replayNotes' THEN parent_id IN (SELECT id FROM records
      WHERE type = 'replays' AND deleted = 0 AND instr(fields, ?))
    ELSE instr(fields, ?) END`,
  params: [characterId, characterId],
});
