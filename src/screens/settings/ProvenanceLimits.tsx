import type { ReactElement } from 'react';

import { InlineNotice } from '../../components/InlineNotice';
import { getProvenanceLimits } from '../../services/dataset/edition';
import type { Authority } from '../../services/dataset/vocabulary';

interface ProvenanceLimitsProps {
  authority: Authority;
  isDegreeSpecific?: boolean;
}

export function ProvenanceLimits({
  authority,
  isDegreeSpecific = false,
}: ProvenanceLimitsProps): ReactElement[] {
  return getProvenanceLimits(authority, isDegreeSpecific).map((limit) => (
    <InlineNotice key={limit} tone="warning" message={limit} />
  ));
}
