import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

/** A guideline update can remove the fluid or table that an open screen or an old log entry refers to. */
export function MissingDetail({ title, onBack }: { title: string; onBack?: () => void }): ReactElement {
  return (
    <Screen title={title} onBack={onBack}>
      <EmptyState
        icon="book-remove-outline"
        title="Not in this edition"
        message="The installed guidelines do not contain it. Search the Reference tab for what they list now."
      />
    </Screen>
  );
}
