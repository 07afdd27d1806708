import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

export function NoMatchingFluid(): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title="No listed fluid matches"
      message="Check the spelling. Holdover times apply only to listed fluids."
    />
  );
}
