export function ProjectorScreen() {
  return null;
}
