export function SnowtamTab(): null {
  return null;
}
