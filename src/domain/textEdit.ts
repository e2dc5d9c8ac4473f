/** The text of an input, cut at the two ends of its selection. */
export interface Selected {
  before: string;
  inside: string;
  after: string;
}

/** What a key or a toolbar button does to an input. */
export type TextEdit = (selected: Selected) => Selected;
