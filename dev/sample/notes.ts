import type { Origin } from '../../src/domain/records';
import { idsBy, type IdOf, type Setting } from './setting';

type Note = [opponent: string, body: string, tags: string[], origin?: Origin];

async function addMatchupNotes(
  { tx, gameId, character }: Setting,
  mine: string,
  notes: Note[],
): Promise<void> {
  for (const [opponent, body, tags, origin] of notes) {
    await tx.create('matchupNotes', {
      gameId,
      myCharacterId: character(mine),
      opponentCharacterId: character(opponent),
      body,
      tags,
      origin,
    });
  }
}

async function addNotebook(
  { tx }: Setting,
  notebook: { gameId: string | null; title: string },
  pages: string[][],
): Promise<void> {
  const { id: notebookId } = await tx.create('notebooks', notebook);
  await tx.createMany(
    'notebookPages',
    pages.map((lines, order) => ({ notebookId, order, body: lines.join('\n') })),
  );
}

/** Adds matchup notes, notebooks and tech, and returns the tech by name. */
export async function addTekkenNotes(setting: Setting, origin: Origin): Promise<IdOf> {
  const { tx, gameId, character } = setting;
  await addMatchupNotes(setting, 'Kazuya', [
    ['Paul', 'Stay out of range 2, where qcf+2 catches every whiff.', ['neutral']],
    ['Paul', 'A blocked uf+4 is a free db+1,2. Stop jabbing it.', ['punish'], origin],
    ['Paul', 'After qcf+1 it is still his turn. Step right or block.', ['defence']],
    ['King', 'Watch the hands: both arms forward is a 1+2 break.', ['throws']],
    ['King', 'Stay down after a wall throw. Getting up eats the ground grab.', ['oki']],
    ['Dragunov', 'Step the running punch to the right, late.', ['neutral']],
    ['Jin', 'He parries the second hit of my strings. Stop at one and throw.', ['pressure']],
    ['Xiaoyu', 'f+4 hits her low stance. Electrics sail over it.', ['stance']],
  ]);
  await addNotebook(setting, { gameId, title: 'Kazuya lab' }, [
    [
      '# Game plan',
      '',
      'Make them **afraid to duck**, then sweep.',
      '',
      '## Round start',
      '',
      '- Backdash and watch the first round',
      '- `df+2` if they press twice in a row',
      '',
      '## To lab',
      '',
      '- [x] Wall carry from the left side',
      '- [ ] Wall carry from the right side',
      '- [ ] Oki after the floor break',
    ],
    [
      '# Wall game',
      '',
      '1. Splat with `b+1,2`',
      '2. Take the *guaranteed* ender',
      '3. Mid until they stop ducking',
    ],
  ]);
  await addNotebook(setting, { gameId: null, title: 'Tournament day' }, [
    [
      '# Before pools',
      '',
      '- [x] Spare cable',
      '- [ ] Water and a snack',
      '- [ ] Ten minutes of warm-up',
      '',
      'After a lost game, go to character select and **breathe**.',
    ],
  ]);
  const techs = [
    {
      name: 'Electric',
      inputs: 'f,n,d,df+2',
      description: 'Press df and 2 on the same frame.',
      tags: ['execution'],
    },
    {
      name: 'Launch the blocked hopkick',
      inputs: 'f,n,df+2',
      description: 'A perfect electric is just fast enough.',
      tags: ['punish', 'execution'],
      origin,
    },
    {
      name: 'Wall carry',
      inputs: 'df+2 > f,n,d,df+2 > b+2,2 > df+1,4',
      description: 'Dash before the last string.',
      tags: ['combo', 'wall'],
    },
    {
      name: 'Low punish',
      inputs: 'WS1,2',
      description: 'For lows at −13 or worse.',
      tags: ['punish'],
    },
  ].map((tech) => ({ ...tech, gameId, characterId: character('Kazuya') }));
  return idsBy(await tx.createMany('techs', techs), ({ name }) => name);
}

export async function addStreetFighterNotes(setting: Setting): Promise<void> {
  const { tx, gameId, character } = setting;
  await addMatchupNotes(setting, 'Ryu', [
    ['Ken', 'A blocked 2HK is mine. Walk in before pressing.', ['punish']],
    ['Cammy', '対空を意識する。Dive kicks above the knee are minus.', ['anti-air']],
    ['Guile', 'Walk and parry. He runs out of screen first.', ['neutral']],
  ]);
  const techs = [
    { name: 'Low forward fireball', inputs: 'cr.MK xx qcf+HP', tags: ['footsies'] },
    { name: 'Jump-in combo', inputs: 'j.HK > 5HP > 623HP', tags: ['combo'] },
  ];
  await tx.createMany(
    'techs',
    techs.map((tech) => ({ ...tech, gameId, characterId: character('Ryu') })),
  );
  await tx.create('focusItems', { gameId, refType: 'text', text: 'Anti-air every jump' });
}
