export function PlaylistScreen() {
  return null;
}
