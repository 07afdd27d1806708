import type { MailMessage, MailService } from '../../src/services/mail/MailService';
import type { RecordOutput } from './createFakeDeviceServices';
import type { FakeSwitches } from './fakeSwitches';

export interface FakeMailService extends MailService {
  composedMessages: MailMessage[];
}

export function createFakeMailService(switches: FakeSwitches, recordOutput: RecordOutput): FakeMailService {
  const composedMessages: MailMessage[] = [];
  return {
    composedMessages,
    openComposer: async (message) => {
      if (switches.mailAccount === 'missing') return 'noAccount';
      composedMessages.push(message);
      recordOutput('mail', `To: ${message.recipient ?? ''}\nSubject: ${message.subject}\n\n${message.body}`);
      return 'opened';
    },
  };
}
