/** Digits alone are notation only where no list, range or sum would read so. */
function digitsAreNotation(written: string, after: string): boolean {
  if (written.includes('+')) return !/^ ?(=|(throw )?break)/i.test(after);
  if (/,\d[:*]/.test(written)) return true;
  const digits = written.match(/\d+/g)?.map(Number) ?? [];
  const steps = digits.slice(1).map((digit, at) => digit - (digits[at] ?? 0));
  if (/[.:/]/.test(written) || steps.every((step) => step > 0)) return false;
  return written.includes('~') || (digits.length > 2 && !steps.every((step) => step === -1));
}

/** What makes `2D`, `2P` or `5K` an ordinary term. */
const TERM = /^[ -]?(side|games?|fight(ers?|ing)|points?|pts|LP\b|MR\b|damage|dmg|health|側|格)/i;

/** A name counts when it is written as one: `Sonic Boom`, but not `low kick`. */
const PROPER_NAME = /^[A-Z]\S*( \S+)* [A-Z]\S*$|^[^\u0000-\u024f]{4}/;

/** Whether text that spells a move is meant as one, rather than as ordinary numbers or words. */
export function readsAsNotation(text: string, after = ''): boolean {
  const written = text.normalize('NFKC');
  if (!/\p{L}/u.test(written)) return digitsAreNotation(written, after);
  // `2 HP`, `plan B 1` and `df+1, 2 times` only happen to hold an input's letters.
  if (/(^\d+|\b[a-z]\.?|[\d][,.]) (?![+>])/i.test(written) && !/[a-z]{4}/i.test(written)) {
    return false;
  }
  if (/^\d[a-z]$/i.test(written)) return /[A-Z]/.test(written) && !TERM.test(after);
  if (/^[A-Z]{2}$/i.test(written)) return false;
  return (
    /[\d+>]|^(\w|cr|st)[.,]\w|(\b|^(j|cr|st))([lmh][pk])+\b|^(PPP|KKK)$|[弱中強小大][PK]/i.test(
      written,
    ) || PROPER_NAME.test(written)
  );
}

/** Whether the text around a match carries on as notation, which makes it some other move. */
export function isFragment(before: string, after: string): boolean {
  return (
    /(\w[+~,]|\d[.:]|[A-Z]\.|\b[a-z]{1,2}\.|\b[udUD]\/|[#@_])$/.test(before) ||
    /\b(ws|wr|ss|fc|bt) $/i.test(before) ||
    /^([+~,]\w|[.:]\d|[%_])/.test(after)
  );
}
