import type { TextEdit } from '../textEdit';

/** What makes a line a heading, a list item or a check box. */
export const LINE_MARK = /^(#{1,6} |[-*] \[[ xX]\] |[-*] |\d{1,9}\. )?/;

/** Puts marks round the selection, or takes them off. */
const wrap =
  (mark: string): TextEdit =>
  ({ before, inside, after }) => {
    if (before.endsWith(mark) && after.startsWith(mark)) {
      return { before: before.slice(0, -mark.length), inside, after: after.slice(mark.length) };
    }
    // A mark with a space on its inner side is not read as one.
    const words = inside.trim();
    const at = inside.indexOf(words);
    return {
      before: before + inside.slice(0, at) + mark,
      inside: words,
      after: mark + inside.slice(at + words.length) + after,
    };
  };

/** Starts the selected lines with a mark, in place of the one they have, or takes it off. */
const startLines =
  (mark: string): TextEdit =>
  ({ before, inside, after }) => {
    const start = before.lastIndexOf('\n') + 1;
    const end = `${after}\n`.indexOf('\n');
    const lines = (before.slice(start) + inside + after.slice(0, end)).split('\n');
    const marked = lines.every((line) => LINE_MARK.exec(line)?.[0] === mark);
    const changed = lines.map((line) =>
      line || lines.length === 1 ? line.replace(LINE_MARK, marked ? '' : mark) : line,
    );
    return {
      before: before.slice(0, start) + changed.join('\n'),
      inside: '',
      after: after.slice(end),
    };
  };

const link: TextEdit = ({ before, inside, after }) => ({
  before: `${before}[${inside}](`,
  inside: 'https://',
  after: `)${after}`,
});

export const FORMATS = {
  heading: startLines('## '),
  bold: wrap('**'),
  list: startLines('- '),
  checkBox: startLines('- [ ] '),
  code: wrap('`'),
  link,
};
