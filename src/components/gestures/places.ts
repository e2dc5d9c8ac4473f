/** A row being dragged: where it started, and how far down it has gone. */
export interface Drag {
  from: number;
  by: number;
}

/** The place that a dragged row would take. It passes a row on covering half of it. */
export function placeOf({ from, by }: Drag, heights: readonly number[]): number {
  'worklet';
  const way = by < 0 ? -1 : 1;
  let place = from;
  let left = Math.abs(by);
  for (;;) {
    const next = heights[place + way];
    if (next === undefined || left <= next / 2) return place;
    left -= next;
    place += way;
  }
}

/** How far another row steps aside to make room for the dragged one. */
export function shiftOf(index: number, drag: Drag, heights: readonly number[]): number {
  'worklet';
  const to = placeOf(drag, heights);
  const room = heights[drag.from] ?? 0;
  if (index > drag.from && index <= to) return -room;
  return index < drag.from && index >= to ? room : 0;
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const rest = [...items];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}
