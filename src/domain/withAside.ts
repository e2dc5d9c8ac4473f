/** `uf+4 (Hopkick)`, or the text alone where there is nothing to add. */
export const withAside = (text: string, aside?: string): string =>
  aside ? `${text} (${aside})` : text;
