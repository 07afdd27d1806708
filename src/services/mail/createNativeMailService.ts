import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

import type { MailMessage, MailService } from './MailService';

/** RFC 6068 requires CRLF line breaks, and leaves the "@" of the address unescaped. */
function formatMailtoUrl({ recipient, subject, body }: MailMessage): string {
  const address = encodeURIComponent(recipient ?? '').replace('%40', '@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

/** Rejects without a mail account on iOS, and without a mail app on Android. */
async function openPlatformComposer(message: MailMessage): Promise<void> {
  // On Android `shareSingle` can only open Gmail.
  if (Platform.OS === 'android') return Linking.openURL(formatMailtoUrl(message));

  const { recipient, subject, body } = message;
  await Share.shareSingle({ social: Social.Email, email: recipient ?? '', subject, message: body });
}

export function createNativeMailService(): MailService {
  return {
    openComposer: async (message) => {
      try {
        await openPlatformComposer(message);
        return 'opened';
      } catch {
        return 'noAccount';
      }
    },
  };
}
