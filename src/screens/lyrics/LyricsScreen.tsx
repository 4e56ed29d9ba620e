export function LyricsScreen() {
  return null;
}
