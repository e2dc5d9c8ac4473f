import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

/** A run of text in one style. */
export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
  /** Only ever an http(s) address. */
  link?: string;
}

export interface ListItem {
  /** Its check box, and which of the page's boxes that is. */
  box?: { index: number; checked: boolean; label: string };
  blocks: Block[];
}

export type Block =
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'heading'; level: number; spans: Span[] }
  | { kind: 'list'; firstNumber: number | null; items: ListItem[] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'code'; text: string }
  | { kind: 'table'; rows: Span[][][] }
  | { kind: 'rule' };

/** Lists and quotes deeper than this are shown as typed. */
const DEEPEST = 8;

const parser = new Marked({
  breaks: true,
  tokenizer: {
    // HTML is text, and a single tilde is notation (`4~3`). `false` means "read it as usual".
    html: () => undefined,
    tag: () => undefined,
    del: (source) => (source.startsWith('~~') ? false : undefined),
  },
});

const STYLES = { strong: 'bold', em: 'italic', del: 'struck' } as const;

const asTyped = (text: string): Block => ({ kind: 'paragraph', spans: [{ text: text.trimEnd() }] });

function spansOf(tokens: readonly Token[], style: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return spansOf(token.tokens, { ...style, [STYLES[token.type]]: true });
      case 'link':
      case 'image': {
        if (!/^https?:\/\/./i.test(token.href)) return { ...style, text: token.raw };
        const linked = { ...style, link: token.href };
        return token.text ? spansOf(token.tokens, linked) : { ...linked, text: token.href };
      }
      case 'codespan':
        return { ...style, code: true, text: token.text };
      case 'text':
      case 'escape':
        return { ...style, text: token.text };
      case 'br':
        return { text: '\n' };
      case 'checkbox':
        return [];
      default:
        return { ...style, text: token.raw };
    }
  });
}

/** Reads blocks in order, collecting the page's check boxes on the way. */
class BlockReader {
  readonly boxes: Tokens.ListItem[] = [];

  read(tokens: readonly Token[], depth = 0): Block[] {
    return (tokens as MarkedToken[])
      .filter(({ type }) => type !== 'space' && type !== 'checkbox')
      .map((token) => (depth > DEEPEST ? asTyped(token.raw) : this.block(token, depth + 1)));
  }

  private block(token: MarkedToken, depth: number): Block {
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return { kind: 'paragraph', spans: spansOf(token.tokens ?? [token]) };
      case 'heading':
        return { kind: 'heading', level: token.depth, spans: spansOf(token.tokens) };
      case 'list':
        return {
          kind: 'list',
          firstNumber: token.ordered ? Number(token.start) : null,
          items: token.items.map((item) => this.item(item, depth)),
        };
      case 'blockquote':
        return { kind: 'quote', blocks: this.read(token.tokens, depth) };
      case 'code':
        return { kind: 'code', text: token.text };
      case 'table':
        return {
          kind: 'table',
          rows: [token.header, ...token.rows].map((row) => row.map((cell) => spansOf(cell.tokens))),
        };
      case 'hr':
        return { kind: 'rule' };
      default:
        return asTyped(token.raw);
    }
  }

  private item(item: Tokens.ListItem, depth: number): ListItem {
    if (!item.task) return { blocks: this.read(item.tokens, depth) };
    const index = this.boxes.push(item) - 1;
    const blocks = this.read(item.tokens, depth);
    const [first] = blocks;
    const label = first && 'spans' in first ? first.spans.map(({ text }) => text).join('') : '';
    return { box: { index, checked: !!item.checked, label: label || item.text }, blocks };
  }
}

function read(source: string): { blocks: Block[]; boxes: Tokens.ListItem[] } {
  const reader = new BlockReader();
  try {
    return { blocks: reader.read(parser.lexer(source)), boxes: reader.boxes };
  } catch {
    // Thousands of nested marks overflow the parser's stack.
    return { blocks: [asTyped(source)], boxes: [] };
  }
}

export function readMarkdown(source: string): Block[] {
  return read(source).blocks;
}

/**
 * Ticks or unticks one of a page's check boxes. The parser gives no positions, and `[ ]` also
 * occurs in code and prose, so each one is labelled with its own position and read again.
 */
export function toggleBox(source: string, index: number): string {
  const labelled = source.replace(/\[[ xX]\](?=[ \t]+\S)/g, (box, at: number) => `${box} @${at}@`);
  const item = read(labelled).boxes[index];
  const at = Number(item?.raw.match(/@(\d+)@/)?.[1]);
  if (!item || Number.isNaN(at)) return source;
  return `${source.slice(0, at)}[${item.checked ? ' ' : 'x'}]${source.slice(at + 3)}`;
}
