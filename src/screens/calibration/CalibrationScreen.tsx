export function CalibrationScreen() {
  return null;
}
