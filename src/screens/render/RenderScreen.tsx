export function RenderScreen() {
  return null;
}
