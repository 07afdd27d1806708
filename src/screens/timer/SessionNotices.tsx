import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { getNextStep, type NextStep } from '../../services/timer/nextStep';
import type { Session } from '../../services/timer/session';
import { hasProtectionEnded, type TimerLevel } from '../../services/timer/timerLevel';
import { OutdatedSeasonBanner } from '../shared/OutdatedSeasonBanner';
import { AlertProblemBanner } from './AlertProblemBanner';

function NextStepBanner({ instruction, detail }: NextStep): ReactElement {
  if (detail === undefined) return <Banner tone="error" message={instruction} />;
  return <Banner tone="error" title={instruction} message={detail} />;
}

/** What the crew must act on, most urgent first. */
export function SessionNotices({ session, level }: { session: Session; level: TimerLevel }): ReactElement {
  const nextStep = hasProtectionEnded(level) ? getNextStep(session) : null;
  return (
    <>
      {nextStep && <NextStepBanner {...nextStep} />}
      {session.clockSetBackMs > 0 && (
        <Banner
          tone="warning"
          icon="clock-alert"
          title="Device clock set back"
          message="These times moved back with it. Check the start against another clock."
        />
      )}
      <AlertProblemBanner hasUpcomingAlerts={nextStep === null && level !== 'stopped'} />
      <OutdatedSeasonBanner edition={session.edition} />
    </>
  );
}
