import type { Settings } from './settings';

const DISPLAY_LABELS: Record<Settings['endDisplay'], string> = {
  countdown: 'countdown',
  utc: 'UTC',
  device: 'local time',
};

export function summarizeOperator(settings: Settings): string {
  const { authority, initialLeadMinutes, lastLeadMinutes } = settings;
  return `${authority} · warnings at ${initialLeadMinutes} and ${lastLeadMinutes}\u00a0min`;
}

export function summarizeUnits({
  temperatureUnit,
  visibilityUnit,
  startClock,
  endDisplay,
}: Settings): string {
  const clockLabels = new Set([DISPLAY_LABELS[startClock], DISPLAY_LABELS[endDisplay]]);
  return [`°${temperatureUnit}`, visibilityUnit, ...clockLabels].join(' · ');
}

export function summarizeAlertSignals({ alertSignals }: Pick<Settings, 'alertSignals'>): string {
  function describeSignal(signalName: 'hasSound' | 'hasVibration'): string {
    const states = Object.values(alertSignals).map((signals) => signals[signalName]);
    if (states.every(Boolean)) return 'on';
    return states.some(Boolean) ? 'partly on' : 'off';
  }
  return `Sound ${describeSignal('hasSound')} · vibration ${describeSignal('hasVibration')}`;
}
