import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { FleetList } from '../aircraft/FleetList';
import type { SettingsPageProps } from './settingsRoutes';

export function AircraftPage({ onBack }: SettingsPageProps): ReactElement {
  return (
    <Screen title="Aircraft" onBack={onBack}>
      <ScrollContent>
        <FleetList />
      </ScrollContent>
    </Screen>
  );
}
