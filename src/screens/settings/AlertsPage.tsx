import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import type { AlertLevel } from '../../services/settings/settings';
import { updateAlertSignals } from '../../services/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { SettingsPageProps } from './settingsRoutes';
import { TestAlertControl } from './TestAlertControl';

const SYSTEM_LIMITS =
  Platform.OS === 'ios'
    ? 'Silent mode mutes alerts. With the app closed, an alert vibrates only if its sound is on.'
    : 'Silent mode and Do Not Disturb can mute alerts.';

interface AlertLevelGroupProps {
  level: AlertLevel;
  name: string;
  leadMinutes?: number;
}

function AlertLevelGroup({ level, name, leadMinutes }: AlertLevelGroupProps): ReactElement {
  const dispatch = useAppDispatch();
  const signals = useAppSelector((state) => state.settings.alertSignals[level]);
  return (
    <ListGroup title={leadMinutes ? `${name} · ${leadMinutes}\u00a0min before` : name}>
      <SwitchRow
        icon="volume-high"
        title="Sound"
        accessibilityLabel={`${name} sound`}
        isOn={signals.hasSound}
        onChange={(hasSound) => dispatch(updateAlertSignals({ level, hasSound }))}
      />
      <SwitchRow
        icon="vibrate"
        title="Vibration"
        accessibilityLabel={`${name} vibration`}
        isOn={signals.hasVibration}
        onChange={(hasVibration) => dispatch(updateAlertSignals({ level, hasVibration }))}
      />
    </ListGroup>
  );
}

export function AlertsPage({ onBack }: SettingsPageProps): ReactElement {
  const initialLeadMinutes = useAppSelector((state) => state.settings.initialLeadMinutes);
  const lastLeadMinutes = useAppSelector((state) => state.settings.lastLeadMinutes);
  return (
    <Screen title="Alerts" onBack={onBack} footer={<TestAlertControl />}>
      <ScrollContent>
        <AlertLevelGroup level="initial" name="Initial warning" leadMinutes={initialLeadMinutes} />
        <AlertLevelGroup level="last" name="Last warning" leadMinutes={lastLeadMinutes} />
        <AlertLevelGroup level="expiry" name="Expiry" />
        <Footnote>{SYSTEM_LIMITS} The test uses the expiry settings.</Footnote>
      </ScrollContent>
    </Screen>
  );
}
