export function FaceEditorScreen() {
  return null;
}
