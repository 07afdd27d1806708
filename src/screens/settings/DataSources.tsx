import type { ReactElement } from 'react';

import { InfoRow } from '../../components/InfoRow';
import { ListGroup } from '../../components/ListGroup';
import { ProvenanceLimits } from './ProvenanceLimits';

export function DataSources(): ReactElement {
  return (
    <ListGroup title="Data sources">
      <InfoRow
        icon="table-large"
        title="FAA and EASA"
        text="The FAA Holdover Time Guidelines, to which EASA directs operators in place of the older AEA tables. Transcribed on GitHub in avimedia/holdover-data, fly-smart-team/notammap and kilolimallc/legal, and compared with the FAA’s document."
      />
      <InfoRow
        icon="leaf-maple"
        title="Transport Canada"
        text="The TC Holdover Time Guidelines, as transcribed on GitHub in kilolimallc/legal. The fluid list is the FAA’s."
      >
        <ProvenanceLimits authority="TC" />
      </InfoRow>
      <InfoRow
        icon="thermometer-lines"
        title="Degree-specific times"
        text="The FAA’s degree-specific holdover times, as transcribed on GitHub in rokafpilot/E6B."
      >
        <ProvenanceLimits authority="FAA" isDegreeSpecific />
      </InfoRow>
    </ListGroup>
  );
}
