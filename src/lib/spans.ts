/** A stretch of the song, from its start up to but not including its end. */
export interface Span {
  startMs: number;
  endMs: number;
}

export const lengthMs = ({ startMs, endMs }: Span) => endMs - startMs;

export function totalMs(spans: readonly Span[]): number {
  return spans.reduce((total, span) => total + lengthMs(span), 0);
}

/** How many of the items, which are in order of time, have started by `tMs`. */
export function countStarted(items: readonly { startMs: number }[], tMs: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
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
  const first = countStarted(items, startMs);
  let end = first;
  while ((items[end]?.startMs ?? Infinity) < endMs) end++;
  return items.slice(first, end);
}

export function overlapping<Item extends Span>(spans: readonly Item[], span: Span): Item[] {
  const first = spanAt(spans, span.startMs);
  const rest = startingInside(spans, span);
  return first ? [first, ...rest] : rest;
}
