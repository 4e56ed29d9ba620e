export function ShowEditorScreen() {
  return null;
}
