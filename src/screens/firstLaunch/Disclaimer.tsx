import type { ReactElement } from 'react';

import { InfoRow } from '../../components/InfoRow';
import { ListGroup } from '../../components/ListGroup';

export function Disclaimer(): ReactElement {
  return (
    <ListGroup title="Disclaimer">
      <InfoRow
        icon="book-open-variant"
        title="General recommendations only"
        text="Your authority’s rules, the manufacturers’ documents and your operator’s judgement always prevail."
      />
      <InfoRow
        icon="airplane-takeoff"
        title="A time is an estimate"
        text="Fluid can fail sooner. The pilot in command must ensure a clean aircraft."
      />
      <InfoRow
        icon="update"
        title="Check for the latest update"
        text="Guidelines can be revised in mid-season. Make sure that you have the latest issue."
      />
    </ListGroup>
  );
}
