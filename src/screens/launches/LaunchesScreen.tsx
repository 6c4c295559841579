export function LaunchesScreen(): null {
  return null;
}
