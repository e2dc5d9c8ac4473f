import { readCell } from '../../src/domain/frames/readCell';

/** Moves from lines of `input | startup | on block | on hit | hit level | damage | name | notes`. */
export function table(lines) {
  return lines
    .trim()
    .split('\n')
    .map((line, order) => {
      const [input, startupText, onBlockText, onHitText, hitLevel, damage, name, notes] =
        `${line}|||||||`.split('|').map((cell) => cell.trim());
      return {
        ...{ order, input, name, hitLevel, damage, notes, myNotes: '' },
        ...{ startupText, startup: readCell('startup', startupText) },
        ...{ onBlockText, onBlock: readCell('onBlock', onBlockText) },
        ...{ onHitText, onHit: readCell('onHit', onHitText) },
      };
    });
}

/** Made-up figures, written as published tables write them. */
export const TABLES = {
  Kazuya: table(`
    1          | i10       | +1  | +8   | h       | 5       | Jab
    1,2        | i10, i10  | -3  | +8   | h, h    | 5, 8    |  | Combo from 1st hit
    1,1,2      | i10, ,i13 | -17 | +20a | h, h, m | 5, 6, 9 |  | Combo from 1st hit
    1+2        | i12       | -13 | +13a | m       | 25      | Twin pistons
    2,2        | i12, i24  | -8  | +7   | h, m    | 12, 30  |  | Combo from 1st CH
    d/f+1      | i15~16    | -7  | +9   | m       | 11
    df+2       | i14       | -12 | +5   | m       | 22      | Gut punch
    db+1,2     | i13, i20  | -19 | +9a  | m, m    | 8, 22   |  | Combo from 1st hit
    uf+4       | i25       | -11 | +1   | m       | 16
    ws4        | i11       | -3  | +8   | m       | 13
    ws1,2      | i13, i22  | -12 | +70a | m, m    | 10, 12  |  | Combo from 1st hit
    f,n,d,df+2 | i11       | -10 | +39a | h       | 20      | Wind fist
    BT.1       | i8        | -3  | +8   | h       | 15
    1+3        | i12       |     | +2d  | t       | 35
    b+3        |           | -8  | +3   | h       | 15`),
  Paul: table(`
    1,2   | i10    | -3   | +8   | h, h | 5, 12
    df+2  | i15    | -8   | +33a | m    | 13
    uf+4  | i15~17 | -13  | +33a | m    | 13 | Hopkick
    qcf+2 | i13    | -17  | +26a | m    | 45 | Big Punch
    d+4   | i15    | -31c | +14a | L    | 9
    f,F+2 | i15    | -17  | -7   | m    | 14
    b+1+2 | i60    |      | +20d | m!   | 50`),
  Jin: table('1,2 | i10 | -4 | +7'),
  'Devil Jin': table('1,2 | i10 | -1 | +6'),
};

/** Adds the tables to a game, and returns each character with their moves by input. */
export async function addTables(tx, { gameId, tables }) {
  const known = await tx.list('characters', { where: { gameId } });
  const made = {};
  for (const [name, moves] of Object.entries(tables)) {
    const character =
      known.find((each) => each.name === name) ?? (await tx.create('characters', { gameId, name }));
    const rows = await tx.createMany(
      'moveRows',
      moves.map((move) => ({ ...move, gameId, characterId: character.id })),
    );
    made[name] = { ...character, moves: Object.fromEntries(rows.map((row) => [row.input, row])) };
  }
  return made;
}
