import { enterText, pressControl } from './userActions';

export async function openSettingsPage(title: string) {
  await pressControl('tab', 'Settings');
  await pressControl('button', new RegExp(`^${title},`));
}

export async function submitAircraft(name: string, flapsLabel = /^Flaps\sup/) {
  await enterText('Aircraft name', name);
  await pressControl('radio', /^≥\s115\skt/);
  await pressControl('radio', /^Aluminium/);
  await pressControl('radio', flapsLabel);
  await pressControl('button', 'Save aircraft');
}
