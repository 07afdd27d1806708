export function AircraftSheet(): null {
  return null;
}
