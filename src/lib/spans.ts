/** A stretch of the song, from its start up to but not including its end. */
export interface Span {
  startMs: number;
  endMs: number;
}

/** How many of the items, which are in order of time, have started by `tMs`. */
export function countStarted(items: readonly { startMs: number }[], tMs: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((items[middle]?.startMs ?? Infinity) <= tMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function spanAt<Item extends Span>(spans: readonly Item[], tMs: number): Item | undefined {
  const span = spans[countStarted(spans, tMs) - 1];
  return span && tMs < span.endMs ? span : undefined;
}

/** The items that start after the span does and before it ends. */
export function startingInside<Item extends { startMs: number }>(
  items: readonly Item[],
  { startMs, endMs }: Span,
): Item[] {
  return items
    .slice(countStarted(items, startMs), countStarted(items, endMs))
    .filter((item) => item.startMs < endMs);
}

export function overlapping<Item extends Span>(spans: readonly Item[], span: Span): Item[] {
  const first = spanAt(spans, span.startMs);
  const rest = startingInside(spans, span);
  return first ? [first, ...rest] : rest;
}
