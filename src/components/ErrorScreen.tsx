import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorScreenProps {
  title: string;
  message: string;
  onBack?: () => void;
  /** Buttons. */
  children?: ReactNode;
}

export function ErrorScreen({ onBack, ...contentProps }: ErrorScreenProps): ReactElement {
  return (
    <Screen title="Wingclock" onBack={onBack}>
      <ScrollContent>
        <EmptyState icon="alert-circle-outline" {...contentProps} />
      </ScrollContent>
    </Screen>
  );
}
