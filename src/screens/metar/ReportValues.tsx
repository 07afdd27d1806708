import type { ReactElement } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import { MAX_REPORTED_METRES } from '../../services/holdover/parseVisibility';
import { formatTemperature } from '../../services/holdover/temperature';
import { formatVisibility } from '../../services/holdover/visibilityRange';
import type { MetarReport } from '../../services/metar/decodeMetar';
import { describeWeatherGroup } from '../../services/metar/describeWeatherGroup';

const NOT_REPORTED = 'Not reported';

function describeVisibility({ visibility }: MetarReport): string {
  if (visibility === null) return NOT_REPORTED;
  return visibility.value === MAX_REPORTED_METRES ? '10\u00a0km or more' : formatVisibility(visibility);
}

export function ReportValues({ report }: { report: MetarReport }): ReactElement {
  const { temperatureC, minimumVisibility, weatherGroups } = report;

  return (
    <ListGroup title="Read from the report">
      <DetailRow
        label="Temperature"
        value={temperatureC === null ? NOT_REPORTED : formatTemperature(temperatureC, 'C')}
      />
      <DetailRow
        label={report.isSurfaceVisibility ? 'Surface visibility' : 'Visibility'}
        value={describeVisibility(report)}
      />
      {minimumVisibility && (
        <DetailRow label="Lowest visibility" value={formatVisibility(minimumVisibility)} />
      )}
      {weatherGroups.length === 0 && (
        <DetailRow label="Weather" value={report.isWeatherMissing ? NOT_REPORTED : 'None'} />
      )}
      {[...new Set(weatherGroups)].map((group) => {
        const description = describeWeatherGroup(group);
        return (
          <DetailRow
            key={group}
            label={group}
            value={description ?? 'Not understood'}
            valueColor={description ? 'text' : 'statusExpired'}
          />
        );
      })}
    </ListGroup>
  );
}
