export function ShorterTimeOffer(): null {
  return null;
}
