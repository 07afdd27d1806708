import type { ReactElement } from 'react';

import { ActionDock } from '../../../components/ActionDock';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import { ScrollContent } from '../../../components/ScrollContent';
import { useToast } from '../../../components/ToastProvider';
import { useAppDispatch, useServices } from '../../../services/store/hooks';
import { deleteLogEntry } from '../../../services/timer/log/logThunks';
import { buildReport } from '../../../services/timer/report/buildReport';
import type { Session } from '../../../services/timer/session';
import { enqueueLogEntry } from '../../../services/timer/timerSlice';
import { OutdatedSeasonBanner } from '../../shared/OutdatedSeasonBanner';
import { ButtonRow } from '../ButtonRow';
import { ReportDetailsRow } from '../report/ReportDetailsRow';
import { useReportActions } from '../report/useReportActions';

interface LogEntryDetailProps {
  session: Session;
  onDeleted?: () => void;
}

export function LogEntryDetail({ session, onDeleted }: LogEntryDetailProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { clock } = useServices();
  const { emailReport, shareReport } = useReportActions(session);

  function deleteEntry(): void {
    onDeleted?.();
    dispatch(deleteLogEntry(session.id));
    showToast({
      message: 'Log entry deleted.',
      action: { label: 'Undo', onPress: () => dispatch(enqueueLogEntry(session)) },
    });
  }

  return (
    <>
      <ScrollContent>
        <OutdatedSeasonBanner edition={session.edition} />
        <ListGroup>
          <ReportDetailsRow session={session} />
        </ListGroup>
        {buildReport(session, clock).map(({ title, rows }) => (
          <ListGroup key={title} title={title}>
            {rows.map(({ label, value }) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
      <ActionDock>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="email-outline"
            label="E-mail"
            accessibilityLabel="E-mail ops"
            onPress={emailReport}
          />
          <Button variant="secondary" icon="share-variant-outline" label="Share" onPress={shareReport} />
          <Button variant="destructive" icon="trash-can-outline" label="Delete" onPress={deleteEntry} />
        </ButtonRow>
      </ActionDock>
    </>
  );
}
