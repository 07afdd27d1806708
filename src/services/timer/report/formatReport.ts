import type { Clock } from '../../clock/Clock';
import { formatDayAndTime } from '../../clock/formatTime';
import type { Session } from '../session';
import { listFlightIdentifiers } from '../sessionText';
import { buildReport } from './buildReport';

const CLOSING_LINE =
  'Sent from Wingclock. Authority rules, manufacturer documents and operator procedures prevail.';

export interface ReportText {
  subject: string;
  body: string;
}

export function formatReport(session: Session, clock: Clock): ReportText {
  const flight = listFlightIdentifiers(session).join(' ');
  const subject = `De-icing report ${flight} ${formatDayAndTime(session.startAt)} UTC`;
  const paragraphs = buildReport(session, clock).map(({ title, rows }) =>
    [title.toUpperCase(), ...rows.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
  );
  return {
    subject: subject.replace(/\s+/g, ' '),
    // A no-break space would defeat a search in the recipient's mailbox.
    body: [...paragraphs, CLOSING_LINE].join('\n\n').replaceAll('\u00a0', ' '),
  };
}
