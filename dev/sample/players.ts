import { dayAgo, idsBy, type IdOf, type Setting } from './setting';

type Rank = [daysAgo: number, rankLabel: string, points: number, note?: string];

const RANKS = {
  Kazuya: [
    [84, 'Garyu', 98_400],
    [77, 'Garyu', 103_900],
    [70, 'Garyu', 101_200, 'Tilted after three losses. Stop earlier.'],
    [61, 'Mighty Ruler', 112_600],
    [54, 'Mighty Ruler', 118_300],
    [45, 'Mighty Ruler', 115_100],
    [37, 'Battle Ruler', 126_800],
    [28, 'Battle Ruler', 130_200],
    [23, 'Battle Ruler', 134_100],
    [17, 'Battle Ruler', 132_000],
    [12, 'Battle Ruler', 140_700, 'Throw breaks are paying off.'],
    [8, 'Battle Ruler', 138_900],
    [4, 'Battle Ruler', 146_400],
    [1, 'Fujin', 151_200, 'Blue ranks at last.'],
  ],
  Reina: [
    [40, 'Eliminator', 61_000],
    [26, 'Eliminator', 66_500],
    [10, 'Garyu', 78_200],
  ],
  Ryu: [
    [50, 'Platinum 4', 16_900],
    [33, 'Platinum 5', 18_150],
    [19, 'Platinum 5', 17_900],
    [6, 'Diamond 1', 19_240],
  ],
} satisfies Record<string, Rank[]>;

export async function addRanks(
  { tx, gameId }: Setting,
  character: keyof typeof RANKS,
): Promise<void> {
  const ranks: Rank[] = RANKS[character];
  await tx.createMany(
    'rankEntries',
    ranks.map(([days, rankLabel, points, note = '']) => ({
      gameId,
      date: dayAgo(days),
      rankLabel,
      points,
      character,
      note,
    })),
  );
}

const SETS: [handle: string, daysAgo: number, mine: number, theirs: number][] = [
  ['Deathfist99', 41, 3, 1],
  ['Deathfist99', 30, 0, 3],
  ['Deathfist99', 16, 1, 3],
  ['Deathfist99', 9, 3, 2],
  ['Deathfist99', 2, 2, 3],
  ['GiantSwing', 22, 2, 0],
  ['GiantSwing', 13, 2, 2],
  ['GiantSwing', 5, 3, 1],
  ['wakeupDP', 7, 5, 3],
];

/** Adds the profiles and their sets, and returns the profiles by handle. */
export async function addPlayers({ tx, gameId }: Setting): Promise<IdOf> {
  const profiles = await tx.createMany('playerProfiles', [
    {
      gameId,
      handle: 'Deathfist99',
      mains: ['Paul'],
      notes: 'Never ducks when ahead.',
      isRival: true,
      wins: 5,
      losses: 6,
    },
    {
      gameId,
      handle: 'GiantSwing',
      mains: ['King', 'Dragunov'],
      notes: 'Throws after every blocked jab.\nSaves Heat for the last round.',
      isRival: true,
      wins: 4,
      losses: 2,
    },
    {
      gameId: null,
      handle: 'wakeupDP',
      mains: ['Ken', 'Jin'],
      notes: 'Lives up to the tag. Block on their wake-up.',
      isRival: true,
      wins: 2,
      losses: 3,
    },
    {
      gameId,
      handle: 'JustFrame',
      mains: ['Kazuya', 'Reina'],
      notes: 'Worth watching for wall carry routes.',
    },
  ]);
  const profile = idsBy(profiles, ({ handle }) => handle);
  await tx.createMany(
    'rivalSets',
    SETS.map(([handle, days, myScore, theirScore]) => ({
      profileId: profile(handle),
      date: dayAgo(days),
      myScore,
      theirScore,
    })),
  );
  return profile;
}
