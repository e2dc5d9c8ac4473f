import { inputKey } from '../frames/moveKey';

const POSTURES = [
  { short: ['5', 's', 'st', 'stand', 'standing'], long: 'standing', ja: ['5', '立', '立ち'] },
  {
    short: ['2', 'c', 'cr', 'crouch', 'crouching'],
    long: 'crouching',
    ja: ['2', '屈', 'しゃがみ'],
  },
  { short: ['j', 'j>', 'jump', 'jumping'], long: 'jumping', ja: ['j', 'ジャンプ'] },
];
const STRENGTHS = [
  { short: 'l', long: 'light', ja: ['弱', '小'] },
  { short: 'm', long: 'medium', ja: ['中'] },
  { short: 'h', long: 'heavy', ja: ['強', '大'] },
];
const BUTTONS = { p: 'punch', k: 'kick' };

/** Each of a six-button game's normals, in every spelling: `2MK`, `cr.MK`, `しゃがみ中K`. */
const NORMALS = POSTURES.flatMap((posture) =>
  STRENGTHS.flatMap((strength) =>
    Object.entries(BUTTONS).map(([button, word]) => [
      ...posture.short.map((start) => start + strength.short + button),
      posture.long + strength.long + word,
      ...posture.ja.flatMap((start) => strength.ja.map((middle) => start + middle + button)),
    ]),
  ),
);

/** Motions that mean the same before a lettered button. */
const MOTIONS = [
  ['236', 'qcf'],
  ['214', 'qcb'],
  ['623', 'dp', 'f,d,df'],
  ['41236', 'hcf'],
  ['63214', 'hcb'],
  ['236236', 'qcf,qcf'],
  ['6', 'f'],
  ['4', 'b'],
];

/** The other keys that players write an input under. */
export function otherSpellings(input: string): string[] {
  const key = inputKey(input);
  const [, motion = '', button = ''] = /^(.+?)([lmh][pk]|pp?|kk?)$/.exec(key) ?? [];
  const spellings = NORMALS.find((normal) => normal.includes(key)) ??
    MOTIONS.find((same) => same.includes(motion))?.map((other) => other + button) ?? [
      // Tekken's `f,F+2` is `ff2`.
      key.replace(/([udfbn]),(?=[udfbn])/g, '$1'),
    ];
  return spellings.filter((spelling) => spelling !== key);
}

/** Folded text without the marks that a spelling may leave out. */
export const unmarked = (folded: string): string => folded.replace(/[ +/.]/g, '');
