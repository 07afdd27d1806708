import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import { createNativeMailService } from './createNativeMailService';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { shareSingle: jest.fn() },
  Social: { Email: 'email' },
}));

const MESSAGE = { recipient: 'ops+ice@example.com', subject: 'A&B?', body: '100% & −3 °C?\nLine #2' };

function openComposer(platform, message = MESSAGE) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeMailService().openComposer(message);
}

it('passes the text unchanged to the iOS composer', async () => {
  expect(await openComposer('ios')).toBe('opened');
  expect(Share.shareSingle).toHaveBeenLastCalledWith({
    social: 'email',
    email: MESSAGE.recipient,
    subject: MESSAGE.subject,
    message: MESSAGE.body,
  });
});

it('escapes every reserved character in the Android mailto URL', async () => {
  await openComposer('android');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:ops%2Bice@example.com?subject=A%26B%3F&body=100%25%20%26%20%E2%88%923%20%C2%B0C%3F%0D%0ALine%20%232',
  );
});

it('leaves the address empty without a recipient', async () => {
  await openComposer('android', { ...MESSAGE, recipient: null });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^mailto:\?subject=/));
});

it.each([
  ['ios', Share.shareSingle],
  ['android', Linking.openURL],
])('reports a missing account when %s rejects', async (platform, openMock) => {
  openMock.mockRejectedValueOnce(new Error('Mail services are not available.'));

  expect(await openComposer(platform)).toBe('noAccount');
});
