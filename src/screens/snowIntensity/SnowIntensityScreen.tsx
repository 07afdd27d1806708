export function SnowIntensityScreen(): null {
  return null;
}
