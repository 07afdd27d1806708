import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { InlineNotice } from '../../../components/InlineNotice';
import { MISSING_CONDITION_PROMPTS } from '../../../services/conditions/resolveConditions';
import type { Session } from '../../../services/timer/session';
import { listSessionProvenanceLimits } from '../../../services/timer/sessionText';
import { findEndingChange, getEndTimes } from '../../../services/timer/sessionTimes';
import type { CompleteWeatherChange, WeatherChangePreview } from '../../../services/timer/weatherChange';
import { useClockValue } from '../../shared/useClockValue';
import { EndTimeComparison } from '../EndTimeComparison';

function NewEndTimes({ session, change }: { session: Session; change: CompleteWeatherChange }): ReactElement {
  // `enteredAt` has no effect on the end times of a lookup that has a time.
  const lookup = { ...change.lookup, enteredAt: session.createdAt };
  const proposed = { ...session, weatherChanges: [...session.weatherChanges, lookup] };
  const isExpired = useClockValue((nowMs) => getEndTimes(proposed).minEndAt <= nowMs);
  return (
    <Card>
      <EndTimeComparison current={session} proposed={proposed} />
      {isExpired && <InlineNotice tone="error" message="The time has already expired." />}
      {!isExpired && change.effect === 'none' && (
        <AppText variant="caption" color="textSecondary">
          A change of weather never adds time.
        </AppText>
      )}
      {listSessionProvenanceLimits(proposed).map((limit) => (
        <InlineNotice key={limit} tone="neutral" message={limit} />
      ))}
    </Card>
  );
}

/** What confirming `preview` would do to `session`. */
export function WeatherChangeOutcome({
  session,
  preview,
}: {
  session: Session;
  preview: WeatherChangePreview;
}): ReactElement {
  if (preview.kind === 'incomplete') {
    return (
      <Banner
        tone="info"
        title={MISSING_CONDITION_PROMPTS[preview.missingInput]}
        message="The new end time appears here."
      />
    );
  }
  if (findEndingChange(session)) {
    return (
      <Banner
        tone="error"
        title="The protection has already ended"
        message="No change of weather restores it."
      />
    );
  }
  const { result } = preview.lookup;
  if (result.kind === 'noHoldover') {
    return (
      <Banner tone="error" title="This ends the protection, with no undo" message={result.explanation} />
    );
  }
  return <NewEndTimes session={session} change={preview} />;
}
