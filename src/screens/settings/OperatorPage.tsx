import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { getProvenanceLimits } from '../../services/dataset/edition';
import { formatLeadTimes } from '../../services/settings/leadTimes';
import { updateSettings } from '../../services/settings/settingsSlice';
import { changeDefaultAuthority } from '../../services/settings/settingsThunks';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { AUTHORITY_SEGMENTS } from '../shared/segments';
import type { SettingsPageProps } from './settingsRoutes';

export function OperatorPage({ onBack }: SettingsPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const settings = useAppSelector((state) => state.settings);

  return (
    <Screen title="Operator rules" onBack={onBack}>
      <ScrollContent>
        <ChoiceCard
          title="Default authority"
          hint="The HOT tab starts with this authority. EASA directs operators to the FAA’s tables."
          segments={AUTHORITY_SEGMENTS}
          value={settings.authority}
          onChange={(authority) => dispatch(changeDefaultAuthority(authority))}
        />
        <ListGroup title="Timer and report">
          <ListRow
            icon="timer-alert-outline"
            title="Warning lead times"
            subtitle={formatLeadTimes(settings)}
            onPress={() => navigation.navigate('LeadTimesSheet')}
          />
          <ListRow
            icon="email-outline"
            title="Ops e-mail"
            subtitle={settings.opsEmail ?? 'Not set'}
            onPress={() => navigation.navigate('OpsEmailSheet')}
          />
        </ListGroup>
        <ListGroup title="Tables">
          <SwitchRow
            icon="thermometer-lines"
            title="Degree-specific times"
            isOn={settings.isDegreeSpecificAllowed}
            onChange={(isDegreeSpecificAllowed) => dispatch(updateSettings({ isDegreeSpecificAllowed }))}
          />
        </ListGroup>
        <Footnote>
          Snow times for each degree, in place of each band, for the FAA and EASA. Turn this on only if your
          operation is approved for them.{' '}
          <AppText variant="captionStrong">{getProvenanceLimits('FAA', true).join(' ')}</AppText>
        </Footnote>
      </ScrollContent>
    </Screen>
  );
}
