import { idsBy, type IdOf, type Setting } from './setting';

type Move = [
  input: string,
  name: string,
  startup: string,
  onBlock: string,
  onHit: string,
  hitLevel: string,
  damage: string,
];

/** Made-up figures in the style of real tables. */
const MOVES = {
  Kazuya: [
    ['1', 'Jab', 'i10', '+1', '+8', 'h', '5'],
    ['df+1', 'Mid check', 'i15~16', '-7', '+9', 'm', '10'],
    ['df+2', 'Counter-hit launcher', 'i14', '-12', '+5', 'm', '22'],
    ['f+4', 'Forces crouch', 'i19~20', '+4c', '+7c', 'm', '23'],
    ['b+1,2', 'Punisher', 'i11~12', '-14', '+9a', 'h, m', '10, 20'],
    ['db+4', 'Low poke', 'i20~21', '-12', '+4', 'L', '18'],
    ['1+3', 'Throw', 'i12', '', 'KD', 't', '35'],
    ['ws4,4', 'Crouching punisher', 'i11~12', '-15', '+0c', 'm, m', '13, 16'],
    ['1,1,2', 'Ten-frame punisher', 'i10', '-17', '+17a', 'h, h, m', '5, 6, 12'],
    ['db+1,2', 'Heat engager', 'i13', '-19', '+15a', 'm, m', '12, 23'],
    ['ws1,2', 'Rising launcher', 'i13', '-12', '+34a', 'm, m', '10, 15'],
    ['f,n,d,df+2', 'Electric', 'i11~12', '+5', '+39a', 'h', '23'],
    ['f,n,d,df+4,1', 'Sweep', 'i16', '-23', '+21a', 'L, m', '10, 23'],
    ['f,f+3', 'Overhead kick', 'i20~22', '-3', '+13a', 'm', '24'],
    ['uf+3', 'Hopkick', 'i19', '-13', '+30a', 'm', '20'],
  ],
  Paul: [
    ['1', 'Jab', 'i10', '+1', '+8', 'h', '5'],
    ['1,2', 'One-two', 'i10', '-3', '+6', 'h, h', '5, 12'],
    ['df+1', 'Mid check', 'i14', '-2', '+4', 'm', '11'],
    ['df+2', 'Safe launcher', 'i15', '-8', '+31a', 'm', '13'],
    ['uf+4', 'Hopkick', 'i15~16', '-13', '+33a', 'm', '13'],
    ['qcf+2', 'Big punch', 'i13~15', '-17', '+20a', 'm', '45'],
    ['d+4,2', 'Sweep into elbow', 'i15', '-18', '+2a', 'L, m', '8, 15'],
    ['qcf+1', 'Plus high', 'i14', '+4', '+7', 'h', '21'],
    ['qcb+4', 'Backsway kick', 'i19', '-8', '+14a', 'm', '20'],
    ['d+1+2', 'Shoulder', 'i12', '-16', '+18a', 'm', '30'],
    ['b+4', 'Low poke', 'i20', '-12', '+4', 'L', '14'],
    ['f+1+2', 'Hammer', 'i20', '+3c', '+8c', 'm', '24'],
  ],
  Ken: [
    ['5LP', 'Jab', '4', '-1', '+4', 'H', '300'],
    ['5MP', 'Standing medium', '5', '-2', '+4', 'H', '600'],
    ['2MK', 'Low forward', '7', '-6', '-2', 'L', '500'],
    ['2HK', 'Sweep', '8', '-10', 'KD', 'L', '900'],
    ['236P', 'Fireball', '14', '-7', '-1', 'H', '600'],
    ['623HP', 'Uppercut', '7', '-36', 'KD', 'H', '1400'],
  ],
  Ryu: [
    ['5LP', 'Jab', '4', '-1', '+4', 'H', '300'],
    ['2MP', 'Crouching medium', '6', '0', '+5', 'H', '600'],
    ['5HP', 'Standing heavy', '10', '-2', '+4', 'H', '800'],
    ['2MK', 'Low forward', '8', '-6', '+1', 'L', '500'],
    ['623LP', 'Uppercut', '5', '-23', 'KD', 'H', '1100'],
  ],
} satisfies Record<string, Move[]>;

function firstNumber(cell: string): number | null {
  const [digits] = /[+-]?\d+/.exec(cell) ?? [];
  return digits ? Number(digits) : null;
}

/** Adds a character's table, and returns its moves by input. */
export async function addMoves(
  { tx, gameId, character }: Setting,
  owner: keyof typeof MOVES,
): Promise<IdOf> {
  const moves: Move[] = MOVES[owner];
  const rows = await tx.createMany(
    'moveRows',
    moves.map(([input, name, startupText, onBlockText, onHitText, hitLevel, damage], order) => ({
      gameId,
      characterId: character(owner),
      order,
      input,
      name,
      hitLevel,
      damage,
      startupText,
      onBlockText,
      onHitText,
      startup: firstNumber(startupText),
      onBlock: firstNumber(onBlockText),
      onHit: firstNumber(onHitText),
    })),
  );
  return idsBy(rows, ({ input }) => input);
}

/** Kazuya's and Paul's tables, with three starred punishes between them. */
export async function addPunishes(setting: Setting): Promise<void> {
  const { tx, gameId, character } = setting;
  const mine = await addMoves(setting, 'Kazuya');
  const theirs = await addMoves(setting, 'Paul');
  const answers = { 'uf+4': 'db+1,2', 'qcf+2': 'b+1,2', 'd+4,2': 'ws1,2' };
  await tx.createMany(
    'punishStars',
    Object.entries(answers).map(([move, answer]) => ({
      gameId,
      opponentCharacterId: character('Paul'),
      myCharacterId: character('Kazuya'),
      moveId: theirs(move),
      answerType: 'move' as const,
      answerId: mine(answer),
    })),
  );
}
