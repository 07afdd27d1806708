export function SettingsTab(): null {
  return null;
}
