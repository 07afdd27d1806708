import type { Clock } from '../clock/Clock';
import { formatClockTime } from '../clock/formatTime';
import { formatFluid } from '../fluids/fluidSelection';
import type { AlertLevel, Settings } from '../settings/settings';
import { getNextStep } from '../timer/nextStep';
import type { Session } from '../timer/session';
import { getEndTimes, getLimitingResult } from '../timer/sessionTimes';
import { listAlertTimes } from '../timer/timerLevel';
import type { AlertContent, CountdownNotification, ScheduledAlert } from './AlertScheduler';

export interface PlannedAlert extends ScheduledAlert {
  content: AlertContent;
}

/** Everything that the system should hold. `alerts` includes those whose time has passed. */
export interface AlertPlan {
  alerts: PlannedAlert[];
  countdown: CountdownNotification | null;
}

/** Each text gives the expiry as a clock time, which stays true when an alert is delivered late. */
export function createAlertPlan(runningSession: Session | null, settings: Settings, clock: Clock): AlertPlan {
  if (!runningSession) return { alerts: [], countdown: null };

  const { minEndAt } = getEndTimes(runningSession);
  const localTime = formatClockTime(minEndAt, clock.getUtcOffsetMinutes(minEndAt));
  const endTime = `${formatClockTime(minEndAt)} UTC (${localTime} local)`;
  const timeName = getLimitingResult(runningSession).kind === 'allowance' ? 'Allowance time' : 'HOT';
  const texts: Record<AlertLevel, { title: string; body: string }> = {
    initial: { title: 'Initial warning', body: `${timeName} expires at ${endTime}.` },
    last: { title: 'Last warning', body: `${timeName} expires at ${endTime}.` },
    expiry: {
      title: 'HOT EXPIRED',
      body: `${timeName} expired at ${endTime}. ${getNextStep(runningSession).instruction}`,
    },
  };

  return {
    alerts: listAlertTimes(runningSession, settings).map(({ level, fireAt }) => ({
      sessionId: runningSession.id,
      level,
      fireAt,
      content: { ...texts[level], ...settings.alertSignals[level] },
    })),
    countdown: {
      title: `${timeName} until ${endTime}`,
      body: formatFluid(runningSession.fluid, runningSession.brandName),
      endAt: minEndAt,
    },
  };
}
