import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { PROCEDURE_LABELS } from '../../../services/timer/report/buildReport';
import type { Session } from '../../../services/timer/session';
import { listFlightIdentifiers } from '../../../services/timer/sessionText';
import { useRootNavigation } from '../../navigation/routes';

export function ReportDetailsRow({ session }: { session: Session }): ReactElement {
  const navigation = useRootNavigation();
  const { procedure } = session.reportDetails;
  const details = [...listFlightIdentifiers(session), ...(procedure ? [PROCEDURE_LABELS[procedure]] : [])];
  return (
    <ListRow
      icon="file-document-edit-outline"
      title="Report details"
      subtitle={details.join(' · ') || 'Add flight, registration, airport, procedure'}
      onPress={() => navigation.navigate('ReportDetailsSheet', { sessionId: session.id })}
    />
  );
}
