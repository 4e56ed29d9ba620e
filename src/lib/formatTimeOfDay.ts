/** As the phone's language writes it. */
export function formatTimeOfDay(minuteOfDay: number): string {
  return new Date(2000, 0, 1, 0, minuteOfDay).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
