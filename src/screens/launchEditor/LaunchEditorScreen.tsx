export function LaunchEditorScreen(): null {
  return null;
}
