export function RunwayMatrixScreen(): null {
  return null;
}
