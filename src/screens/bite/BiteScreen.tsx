export function BiteScreen(): null {
  return null;
}
