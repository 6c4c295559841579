export function AddLaunchScreen(): null {
  return null;
}
