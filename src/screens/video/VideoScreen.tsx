export function VideoScreen() {
  return null;
}
