import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LogoHeading } from '../../components/LogoHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Disclaimer } from '../firstLaunch/Disclaimer';
import { useRootNavigation } from '../navigation/routes';
import { DataSources } from './DataSources';
import type { SettingsPageProps } from './settingsRoutes';

export function AboutPage({ onBack }: SettingsPageProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen title="About" onBack={onBack}>
      <ScrollContent>
        <LogoHeading title="Wingclock" subtitle={`Version ${version}`} />
        <Disclaimer />
        <DataSources />
        <Footnote>No authority has approved or endorsed this app.</Footnote>
        <ListGroup>
          <ListRow
            icon="file-document-outline"
            title="Open-source licences"
            onPress={() => navigation.navigate('LicencesSheet')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
