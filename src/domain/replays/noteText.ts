import { formatTimecode } from '../timecode';
import { linkAt, linkOf } from './videoLink';

interface Note {
  timeSec: number;
  body: string;
  tags: readonly string[];
}

type Label = (tag: string) => string;

export const hashTags = (tags: readonly string[], label: Label): string =>
  tags.map((tag) => `#${label(tag)}`).join(' ');

/** A replay's notes for a coach or a chat, each with the link to its second. */
export function notesAsText(
  replay: { title: string; source: string; uri: string },
  notes: readonly Note[],
  label: Label,
): string {
  const link = linkOf(replay);
  const entries = notes.map(({ timeSec, body, tags }) => {
    const words = [formatTimecode(timeSec), body, hashTags(tags, label)].filter(Boolean).join(' ');
    return link ? `${words}\n${linkAt(link, timeSec)}` : words;
  });
  return [replay.title, ...entries].join('\n\n');
}

const LONGEST_NAME = 100;

/** A note's words as a short name. Words that do not fit in one are kept whole as the description. */
export function asNameAndDescription(text: string): { name: string; description: string } {
  if (text.length <= LONGEST_NAME && !text.includes('\n')) return { name: text, description: '' };
  const [sentence = ''] = text.split(/\n|[.!?] |[。！？]/);
  const start = `${[...sentence].slice(0, LONGEST_NAME / 2).join('')}…`;
  return { name: sentence.length <= LONGEST_NAME ? sentence : start, description: text };
}
