export function KaraokeScreen() {
  return null;
}
