export interface Span {
  start: number;
  end: number;
}

/** A stretch of text, and the span that it is, if it is one. */
export interface Part<S extends Span = Span> {
  text: string;
  span?: S;
}

const LEAD = 32;
const LENGTH = 160;

/** Cuts text at spans that are in order and do not overlap. */
export function partsOf<S extends Span>(text: string, spans: readonly S[]): Part<S>[] {
  const parts = spans.flatMap((span, at) => [
    { text: text.slice(spans[at - 1]?.end ?? 0, span.start) },
    { text: text.slice(span.start, span.end), span },
  ]);
  return [...parts, { text: text.slice(spans.at(-1)?.end ?? 0) }].filter((part) => part.text);
}

/** About two lines of a text, around its first span. */
export function excerptOf(text: string, spans: readonly Span[]): Part[] {
  const whole = (at: number): number => at + Number(/[\udc00-\udfff]/.test(text.charAt(at)));
  const first = spans[0]?.start ?? 0;
  const lead = whole(Math.max(0, first - LEAD));
  const from = lead > 0 ? lead + text.slice(lead, first).search(/\s/) + 1 : 0;
  const to = whole(from + LENGTH);
  const shifted = spans.map(({ start, end }) => ({ start: start - from, end: end - from }));
  return [
    ...(from > 0 ? [{ text: '…' }] : []),
    ...partsOf(text.slice(from, to), shifted),
    ...(to < text.length ? [{ text: '…' }] : []),
  ].map((part) => ({ ...part, text: part.text.replace(/\s+/g, ' ') }));
}
