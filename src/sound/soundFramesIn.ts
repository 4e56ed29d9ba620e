export function soundFramesIn(ms: number, sampleRate: number): number {
  return Math.round((ms * sampleRate) / 1000);
}
