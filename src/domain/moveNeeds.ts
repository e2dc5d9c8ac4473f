import { isCostNote } from './frames/meterCost';
import type { Fields } from './records';
import type { NotationStyle } from './records/games';

/** What has to be true before a move can come out. */
export type Need =
  'nothing' | 'crouch' | 'motion' | 'meter' | 'stance' | 'jump' | 'earlierHit' | 'situation';

/** A move as a table describes it. Tables leave out any column but the input. */
export type DescribedMove = Partial<Fields<'moveRows'>> & { input: string };

interface Sign {
  need: Need;
  /** Tested on the input. */
  input?: RegExp;
  /** Tested on the input and on the name, since some tables have only names. */
  words?: RegExp;
}

/** The first sign that fits decides, so the hardest needs come first. */
const SIGNS: readonly Sign[] = [
  {
    need: 'jump',
    input:
      /^(n?j[.>]|[789] ?>|air[. ]|j[1-9]?\[?[lmh][pk]\b|j[1-9]?[a-dhklmps]$|j[ijub]?[1-4]$)|(?<!anti) air$/i,
    words:
      /^(neutral |forward )?jump(ing)? [lmh](\w+ (punch|kick)|[pk])\b|\((air|airborne)\)|during (a )?(\w+ )?jump|in the air|while landing|ジャンプ|空中/i,
  },
  {
    need: 'earlierHit',
    input: /[>→]| xx | x[2-9n]$|\.\.\.|^1\+2\+3\+4[~,]/i,
    words: /follow-?up|派生/i,
  },
  {
    need: 'situation',
    input:
      /^(\(|(otg|f[ud]f[atlr]|ch|wall)[. ]|p[.:]|after|while (?!standing|rising|crouching))|[1-4],p\b/i,
    words:
      /\((while|during|after|success|counter|wall)(?! (standing|rising|crouching))|^reflect |ガード中|起き上がり|成立時/i,
  },
  {
    need: 'stance',
    input:
      /(^|[.,:])(?!(W[SR]|FC|SS|[QH]C[FB]|[UDFB]+)[\d.+ ,:])[A-Z][A-Za-z]\w{0,4}[.+ ] ?[udfbnqchUDFB/,+]{0,12}[1-4](?!\w)/,
  },
  {
    need: 'stance',
    input: /(^|\.)(?!(W[SR]|FC|SS|C[LR]|ST|EX|OD|FAR|PPP|KKK)[.(])[A-Z]{2}(\w{0,3}\.|[A-Z]\()/,
  },
  { need: 'stance', input: /^bt[.+ ]?[udfb/+]*[1-4]/i },
  {
    need: 'meter',
    input:
      /^[HR]\.[a-zA-Z/,+.]*[1-4](?!\w)|[+\d](PP|KK)|(236|214)\W?(236|214)|qc[fb],? ?qc[fb]|720/,
    words: /\b(OD|EX|CA|SA[1-3]|VT[C12]?|Drive Impact)\b|^\[[A-Za-z ]{4,}\]/,
  },
];

const FROM_CROUCH = /^((ws|h?fc)[.+ ]?[udfb/,+]*[1-4]|while (standing|rising|crouching))/i;

/** Tekken's motions and dashes cannot be buffered whole in blockstun, so they add to the startup. */
const TEKKEN_MOTION =
  /^(?!uf,n,)(ss|wr|[qh]c[fb]|ff|bb|[udfb/]{1,3}\*?[,:])[udfbnqch/,:+. ]*[1-4](?!\w)/i;

const SUPER =
  /\b((super|critical|rage) arts?|heat (burst|smash)|rage drive|fatal blow)\b|\((super|overdrive)\)|(スーパー|クリティカル|レイジ)アーツ|ヒート(バースト|スマッシュ)|超必殺技|(슈퍼|크리티컬|레이지) ?아츠/i;
/** `9+6` is the frames before and after a super's flash. */
const SUPER_FLASH = /^\d+f? ?\+ ?\d/i;

const plain = (text = ''): string => text.normalize('NFKC').trim();

/** Only the first line of the notes counts, since later ones speak of other moves. */
function isSuper({ input, name, startupText, notes = '' }: DescribedMove): boolean {
  const label = plain(notes.split('\n', 1)[0]).replace(/^[*-] /, '');
  return (
    SUPER.test(`${plain(input)}\n${plain(name)}`) ||
    SUPER_FLASH.test(plain(startupText)) ||
    SUPER.exec(label)?.[0] === label ||
    isCostNote(label)
  );
}

/** Whether an input is Tekken's kind, also in a game left on the default notation. */
export function isTekkenInput(input: string, notation: NotationStyle): boolean {
  return notation === 'tekken' || (notation !== 'nrs' && /(^|[^\dxX])[1-4]\**$/.test(plain(input)));
}

export function needsOf(move: DescribedMove, notation: NotationStyle): Need {
  const input = plain(move.input);
  const name = plain(move.name);
  const startup = plain(move.startupText);
  // A held up direction is a jump, and its cell gives the time from the ground in brackets.
  if (/^U[FB]?\+/.test(input) && startup.includes('(')) return 'jump';
  const sign = SIGNS.find(
    (each) => each.input?.test(input) || each.words?.test(input) || each.words?.test(name),
  );
  if (sign) return sign.need;
  if (isSuper(move)) return 'meter';
  if (FROM_CROUCH.test(input)) return 'crouch';
  if (startup.startsWith(',')) return 'earlierHit';
  return notation !== 'nrs' && TEKKEN_MOTION.test(input) ? 'motion' : 'nothing';
}

const NO_ATTACK =
  /\b(parry|taunt|feint)\b|(dash|jump|stance)( (forward|back(ward)?)s?)?$|^(health|stun)$|^(MP\+?MK|HP\+?HK)$|^(中P\+中K|強P\+強K)|当身|(ダッシュ|ジャンプ)$|挑発/i;
const THROW = /\b(throw|grab|suplex)\b|投げ|LP\+?LK$|弱P\+弱K$|^(360|720)/i;

/** Whether a move strikes, throws, or does neither, as a dash or a parry. */
export function kindOf(move: DescribedMove): 'strike' | 'throw' | 'other' {
  const [level = ''] = plain(move.hitLevel).split(',');
  const said = (words: RegExp): boolean =>
    [move.input, move.name].some((text) => words.test(plain(text)));
  const damage = plain(move.damage);
  const blockable = typeof move.onBlock === 'number' || /\d/.test(plain(move.onBlockText));
  const connects = typeof move.onHit === 'number' || /[^-\s]/.test(plain(move.onHitText));

  if (/^(sp|r\(\w\))$/.test(level)) return 'other';
  if (/^th?( ?\(\w\))?$/i.test(level) || THROW.test(level)) return 'throw';
  if (blockable) return 'strike';
  const harmless = damage ? !/[1-9]/.test(damage) : !connects && said(NO_ATTACK);
  if (harmless) return 'other';
  return said(THROW) ? 'throw' : 'strike';
}
