import type { ReactElement } from 'react';

import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import { formatConditions, formatTimeRange, getMinuteRange } from '../../../services/holdover/formatHoldover';
import { useAppSelector } from '../../../services/store/hooks';
import { listLookups, type Session, type SessionLookup } from '../../../services/timer/session';
import { useClockReadings } from '../useClockReadings';

function WeatherRow({ lookup: { enteredAt, conditions, result } }: { lookup: SessionLookup }): ReactElement {
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const [entered] = useClockReadings(enteredAt);
  return (
    <DetailRow
      label={`${entered.text} · ${formatConditions(conditions, unit)}`}
      value={result.kind === 'noHoldover' ? 'No HOT' : formatTimeRange(getMinuteRange(result))}
    />
  );
}

export function WeatherHistory({ session }: { session: Session }): ReactElement {
  return (
    <ListGroup title="Weather so far">
      {listLookups(session).map((lookup, index) => (
        <WeatherRow key={index} lookup={lookup} />
      ))}
    </ListGroup>
  );
}
