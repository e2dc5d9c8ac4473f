import { linkOf } from './videoLink';

/** A title to start from: the name of the file, where the video is one. */
export function suggestedTitle(video: { source: string; uri: string }): string {
  const link = linkOf(video);
  if (link && link.kind !== 'media') return '';
  const name = link ? fileNameIn(link.url) : video.uri;
  return name.replace(/\.\w{2,4}$/, '').replaceAll('_', ' ');
}

function fileNameIn(url: string): string {
  const name = new URL(url).pathname.split('/').pop() ?? '';
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}
