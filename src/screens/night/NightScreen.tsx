export function NightScreen() {
  return null;
}
