import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { formatReportAge, getFreshness, type Freshness } from '../../services/runwayReport/readout/reportAge';
import type { Validity } from '../../services/runwayReport/runwayReportTypes';
import { useClockValue } from '../shared/useClockValue';

interface AgeAppearance {
  tone: Tone;
  icon: IconName;
}

const APPEARANCES: Record<Freshness, AgeAppearance> = {
  current: { tone: 'neutral', icon: 'clock-outline' },
  expired: { tone: 'error', icon: 'clock-alert-outline' },
  future: { tone: 'warning', icon: 'clock-alert-outline' },
};

/** The age of an observation. The caller renders again when the label changes, at most once a minute. */
export function useReportAge(validity: Validity): AgeAppearance & { label: string; freshness: Freshness } {
  const label = useClockValue((nowMs) => formatReportAge(validity, nowMs));
  const freshness = useClockValue((nowMs) => getFreshness(validity, nowMs));
  return { label, freshness, ...APPEARANCES[freshness] };
}
