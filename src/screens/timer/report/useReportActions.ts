import { useToast } from '../../../components/ToastProvider';
import { applyTimeout } from '../../../services/async/applyTimeout';
import { useAppSelector, useServices } from '../../../services/store/hooks';
import { formatReport } from '../../../services/timer/report/formatReport';
import type { Session } from '../../../services/timer/session';

const COMPOSER_TIMEOUT_MS = 5000;

const MAIL_ERROR_MESSAGES = { noAccount: 'No mail account is set up.', failed: 'Mail did not open.' };

interface ReportActions {
  emailReport(): Promise<void>;
  shareReport(): Promise<void>;
}

/** When mail or sharing is not available, a toast offers the clipboard. */
export function useReportActions(session: Session): ReportActions {
  const { clipboard, clock, mail, share } = useServices();
  const showToast = useToast();
  const recipient = useAppSelector((state) => state.settings.opsEmail);

  function copyReport(body: string): void {
    try {
      clipboard.writeText(body);
      showToast({ message: 'Report copied.' });
    } catch {
      showToast({ message: 'Could not copy the report.' });
    }
  }

  function offerClipboard(message: string, body: string): void {
    showToast({ message, action: { label: 'Copy to clipboard', onPress: () => copyReport(body) } });
  }

  return {
    emailReport: async () => {
      const { subject, body } = formatReport(session, clock);
      const outcome = await applyTimeout(
        mail.openComposer({ recipient, subject, body }),
        COMPOSER_TIMEOUT_MS,
      ).catch(() => 'failed' as const);
      if (outcome !== 'opened') offerClipboard(MAIL_ERROR_MESSAGES[outcome], body);
    },
    shareReport: async () => {
      const { subject, body } = formatReport(session, clock);
      // No timeout applies, because the share sheet stays open for as long as the user needs.
      await share
        .shareText({ title: subject, text: body })
        .catch(() => offerClipboard('Sharing failed.', body));
    },
  };
}
