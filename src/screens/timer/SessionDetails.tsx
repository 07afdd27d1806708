import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { InlineNotice } from '../../components/InlineNotice';
import { ListGroup } from '../../components/ListGroup';
import { FLAP_LABELS } from '../../services/aircraft/aircraft';
import { formatFluid } from '../../services/fluids/fluidSelection';
import { formatConditions, formatTableSource, formatTimeRange } from '../../services/holdover/formatHoldover';
import { useAppSelector, useServices } from '../../services/store/hooks';
import { getLatestLookup, type Session } from '../../services/timer/session';
import {
  formatAntiIcingCode,
  listSessionCautions,
  listSessionProvenanceLimits,
} from '../../services/timer/sessionText';
import { findEndingChange, getLimitingResult, getSessionRange } from '../../services/timer/sessionTimes';
import { AlertSchedule } from './AlertSchedule';
import { ReportDetailsRow } from './report/ReportDetailsRow';
import { WeatherHistory } from './weatherChange/WeatherHistory';

function SummaryCard({ session }: { session: Session }): ReactElement {
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const result = findEndingChange(session) ? null : getLimitingResult(session);
  const assumptions = [
    formatConditions(getLatestLookup(session).conditions, unit),
    FLAP_LABELS[session.aircraft.flaps].toLowerCase(),
    result?.kind === 'allowance' && 'allowance time',
    result?.kind === 'holdover' && result.isDegreeSpecific && 'degree-specific',
    result && formatTableSource(result.source, session.authority),
  ];

  return (
    <Card>
      <View accessible>
        <AppText variant="bodyStrong">
          {formatFluid(session.fluid, session.brandName)} ·{' '}
          {result ? formatTimeRange(getSessionRange(session)) : 'no HOT'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {assumptions.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {listSessionCautions(session).map((caution) => (
        <InlineNotice key={caution} tone="warning" message={`Caution: ${caution}`} />
      ))}
      {listSessionProvenanceLimits(session).map((limit) => (
        <InlineNotice key={limit} tone="neutral" message={limit} />
      ))}
    </Card>
  );
}

export function SessionDetails({ session }: { session: Session }): ReactElement {
  const { clock } = useServices();
  return (
    <>
      <SummaryCard session={session} />
      <AlertSchedule session={session} />
      <ListGroup>
        <DetailRow label="Anti-icing code" value={formatAntiIcingCode(session, clock)} />
        <ReportDetailsRow session={session} />
      </ListGroup>
      {session.weatherChanges.length > 0 && <WeatherHistory session={session} />}
    </>
  );
}
