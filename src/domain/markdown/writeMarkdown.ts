/** Plain text as Markdown that reads the same: `4~3` is not struck out, nor `<b>` a tag. */
function escapeMarkdown(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line) =>
      line
        .trim()
        .replace(/[\\`*_~<[&|#]/g, '\\$&')
        .replace(/^[-+>=:]/, '\\$&')
        .replace(/^(\d+)([.)])/, '$1\\$2'),
    )
    .join('\n')
    .replace(/(.)\n(?=.)/g, '$1  \n');
}

export const heading = (level: number, text: string): string =>
  `${'#'.repeat(level)} ${escapeMarkdown(text.replace(/\s+/g, ' '))}`;

/** A list whose items are plain text of any number of lines. */
export const bulletList = (items: readonly string[]): string =>
  items.map((item) => `- ${escapeMarkdown(item).replace(/\n(?=.)/g, '\n  ')}`).join('\n');

/** Blocks of Markdown as one file. Empty ones are left out. */
export const joinBlocks = (blocks: readonly string[]): string =>
  `${blocks.filter(Boolean).join('\n\n')}\n`;
