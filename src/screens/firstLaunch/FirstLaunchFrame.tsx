import type { ReactElement, ReactNode } from 'react';

import { CenteredPanel } from '../../components/CenteredPanel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StorageNotices } from '../navigation/StorageNotices';

interface FirstLaunchFrameProps {
  title: string;
  stepNumber: 1 | 2;
  footer: ReactNode;
  children: ReactNode;
}

export function FirstLaunchFrame({
  title,
  stepNumber,
  footer,
  children,
}: FirstLaunchFrameProps): ReactElement {
  return (
    <CenteredPanel>
      <Screen title={title} subtitle={`Step ${stepNumber} of 2`} footer={footer}>
        {/* An unreadable record can also lead here, and the notice says why the step is repeated. */}
        <StorageNotices />
        <ScrollContent>{children}</ScrollContent>
      </Screen>
    </CenteredPanel>
  );
}
