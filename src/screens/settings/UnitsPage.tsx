import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingChoice } from './SettingChoice';
import type { SettingsPageProps } from './settingsRoutes';
import {
  END_DISPLAY_SEGMENTS,
  START_CLOCK_SEGMENTS,
  TEMPERATURE_UNIT_SEGMENTS,
  VISIBILITY_UNIT_SEGMENTS,
} from './settingsSegments';

export function UnitsPage({ onBack }: SettingsPageProps): ReactElement {
  return (
    <Screen title="Units and times" onBack={onBack}>
      <ScrollContent>
        <SettingChoice
          settingName="temperatureUnit"
          title="Temperature"
          segments={TEMPERATURE_UNIT_SEGMENTS}
        />
        <SettingChoice settingName="visibilityUnit" title="Visibility" segments={VISIBILITY_UNIT_SEGMENTS} />
        <SettingChoice
          settingName="startClock"
          title="Start time"
          hint="Local is the time that this device is set to."
          segments={START_CLOCK_SEGMENTS}
        />
        <SettingChoice
          settingName="endDisplay"
          title="End time"
          hint="The large figure on the timer."
          segments={END_DISPLAY_SEGMENTS}
        />
      </ScrollContent>
    </Screen>
  );
}
