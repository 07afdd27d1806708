export function ReferenceTab(): null {
  return null;
}
