export function TimerTab(): null {
  return null;
}
