import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingChoice } from './SettingChoice';
import type { SettingsPageName } from './settingsRoutes';
import { THEME_SEGMENTS } from './settingsSegments';
import { usePageSummaries } from './usePageSummaries';

interface SettingsIndexProps {
  selectedPageName: SettingsPageName | null;
  onOpenPage: (pageName: SettingsPageName) => void;
}

export function SettingsIndex({ selectedPageName, onOpenPage }: SettingsIndexProps): ReactElement {
  const summaries = usePageSummaries();

  function renderRow(pageName: SettingsPageName, title: string, icon: IconName): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={summaries[pageName]}
        icon={icon}
        isSelected={pageName === selectedPageName}
        onPress={() => onOpenPage(pageName)}
      />
    );
  }

  return (
    <Screen title="Settings">
      <ScrollContent>
        <SettingChoice settingName="theme" title="Theme" segments={THEME_SEGMENTS} />
        <ListGroup title="Operator">
          {renderRow('operator', 'Operator rules', 'shield-airplane-outline')}
          {renderRow('guidelines', 'Guidelines', 'table-large')}
        </ListGroup>
        <ListGroup title="Crew">
          {renderRow('aircraft', 'Aircraft', 'airplane')}
          {renderRow('alerts', 'Alerts', 'bell-outline')}
          {renderRow('units', 'Units and times', 'thermometer')}
        </ListGroup>
        <ListGroup title="App">
          {renderRow('subscription', 'Subscription', 'card-account-details-star-outline')}
          {renderRow('about', 'About', 'information-outline')}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
