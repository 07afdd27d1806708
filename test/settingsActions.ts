import { pressControl } from './userActions';

export async function openSettingsPage(title: string) {
  await pressControl('tab', 'Settings');
  await pressControl('button', new RegExp(`^${title},`));
}
