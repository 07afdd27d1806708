import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { formatDate } from '../../services/clock/formatTime';
import type { Edition } from '../../services/dataset/datasetFile';
import { isSeasonOutdated } from '../../services/dataset/edition';
import { useClockValue } from './useClockValue';

/** Belongs wherever a holdover time is shown. */
export function OutdatedSeasonBanner({
  edition,
}: {
  edition: Pick<Edition, 'validUntil'>;
}): ReactElement | null {
  const isOutdated = useClockValue((nowMs) => isSeasonOutdated(edition, nowMs));
  if (!isOutdated) return null;
  return (
    <Banner
      tone="error"
      title="Outdated season"
      message={`Ended ${formatDate(edition.validUntil)}. Update the app.`}
    />
  );
}
