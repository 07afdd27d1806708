import type { ReactElement } from 'react';

import { InfoRow } from '../../components/InfoRow';
import { ListGroup } from '../../components/ListGroup';

export function IncludedFeatures(): ReactElement {
  return (
    <ListGroup title="Included">
      <InfoRow icon="snowflake" title="Holdover and allowance times" text="FAA, EASA and Transport Canada" />
      <InfoRow icon="spray" title="Every fluid at a glance" text="Generic and brand tables, Types I to IV" />
      <InfoRow
        icon="timer-outline"
        title="Countdown with alerts"
        text="Works offline, with a report for ops"
      />
    </ListGroup>
  );
}
