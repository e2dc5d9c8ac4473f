import { readVideoLink, type VideoLink } from '../../src/domain/replays/videoLink';

export function inspectLink(text: string): Omit<VideoLink, 'url'> {
  const { kind, id, startSec } = readVideoLink(text);
  return { kind, id, startSec };
}
