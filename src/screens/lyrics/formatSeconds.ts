export function formatSeconds(ms: number): string {
  return `${Math.round(ms / 100) / 10} s`;
}
