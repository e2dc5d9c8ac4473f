import { fold } from '../../text';

/** What a column can hold, in the order of an exported file. The first five are the short header. */
export const ROLES = [
  'input',
  'startup',
  'onBlock',
  'onHit',
  'notes',
  'character',
  'name',
  'damage',
  'hitLevel',
  'myNotes',
] as const;
export type Role = (typeof ROLES)[number];

export const SHORT_HEADER = ROLES.slice(0, 5);
const LONGEST_HEADING = 80;

/** Each role's usual headings, the surest first, as `headingKey` spells them. */
export const HEADINGS: Record<Role, readonly RegExp[]> = {
  input: [
    /^(move|numpad)?(input|command|notation)s?$|^(num)?cmd$|^(コマンド|入力|커맨드|指令|输入|comando|commande|eingabe)$/,
    /^(input|command|コマンド)|^(plncmd|numpad|motion|buttons?)$/,
  ],
  startup: [
    /^startup(frames?|f)?$|^(発生|발동|발생|发生)/,
    /startup|^(start|speed|impact(frames?)?|su)$/,
  ],
  onBlock: [
    /^(on)?block(frames?|f|adv(antage)?)?$|^ob$/,
    /(adv|frame).*(block|guard)|(block|guard).*(adv|frame)|^on(block|guard)|ガード.*(時|差|有利|f)|差.*ガード/,
    /^(guard|ガード(硬直)?|가드시?|防御)$/,
  ],
  onHit: [
    /^(on)?hit(frames?|f|adv(antage)?)?$|^oh$/,
    /(adv|frame).*hit|hit.*(adv|frame)|^onhit|ヒット.*(時|差|有利|f)|差.*ヒット/,
    /^(ヒット(硬直)?|히트시?|命中)$/,
  ],
  notes: [
    /^(notes?(en)?|備考|メモ|비고|备注|notas|notizen)$/,
    /^notes|^(comments?|remarks?|description|extrainfo|footer|説明)$/,
  ],
  character: [
    /^(character|chara?|fighter)(name)?$|^(キャラ(クター)?名?|캐릭터|角色)$/,
    /^(character|chara?)id$/,
  ],
  name: [/^(move)?name(en)?$|^(技名|기술명)$/, /^(moves?|attack|技|わざ|名前|名称|招式)$/],
  damage: [/^(damage|dmg|ダメージ|攻撃力|威力|대미지|데미지|伤害)$/],
  hitLevel: [
    /^(hitlevel|hitrange|height|(攻撃)?判定|판정)$/,
    /^(guard|ガード|block|hit)$/,
    /^((attack|atk)?(level|lvl)|propert(y|ies)|属性)$/,
  ],
  myNotes: [/^mynotes$/],
};

/** Columns that borrow a role's words for another figure, such as `CH hit adv.` or `driveOnBlock`. */
const OTHER_FIGURE =
  /counter|^ch(?!ar)|stun|stop|push|drive|cancel|(damage|meter)on|カウンター|キャン/;

export function headingKey(heading: string): string {
  if (heading.length > LONGEST_HEADING) return '';
  const key = fold(heading).replace(/[^\p{L}\p{N}]/gu, '');
  return OTHER_FIGURE.test(key) ? '' : key;
}

/** How many roles a row's cells name. */
export function countHeadings(cells: readonly string[]): number {
  const keys = cells.map(headingKey).filter((key) => !/\d/.test(key));
  const roleOf = (key: string): Role | undefined =>
    ROLES.find((role) => HEADINGS[role].some((name) => name.test(key)));
  return new Set(keys.map(roleOf).filter(Boolean)).size;
}

/** The short header and an exported one need no matching. Any other sheet is foreign. */
export type HeaderKind = 'short' | 'exported' | 'foreign';

export function headerKind(header: readonly string[]): HeaderKind {
  const spelt = (names: readonly string[]): string => names.filter(Boolean).map(headingKey).join();
  if (spelt(header) === spelt(SHORT_HEADER)) return 'short';
  return spelt(header) === spelt(ROLES) ? 'exported' : 'foreign';
}
