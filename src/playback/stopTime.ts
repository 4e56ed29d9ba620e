/** When the phone's clock next reads this many minutes after midnight. */
export function nextTimeOfDay(minute: number, nowMs: number): number {
  const now = new Date(nowMs);
  const onDay = (day: number) => new Date(now.getFullYear(), now.getMonth(), day, 0, minute);
  const today = onDay(now.getDate()).getTime();
  return today > nowMs ? today : onDay(now.getDate() + 1).getTime();
}
