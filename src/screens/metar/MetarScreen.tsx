export function MetarScreen(): null {
  return null;
}
