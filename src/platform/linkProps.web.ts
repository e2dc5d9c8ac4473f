/** A real anchor, which the keyboard reaches and the browser opens in a tab of its own. */
export function linkProps(href: string): object {
  return { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
}
