import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { checkForUpdates } from '../../services/dataset/datasetUpdateThunks';
import { PUBLISHERS } from '../../services/dataset/vocabulary';
import { EditionGroup } from './EditionGroup';
import type { SettingsPageProps } from './settingsRoutes';
import { UpdateOutcomeBanner } from './UpdateOutcomeBanner';
import { useRequest } from './useRequest';

function UpdateCheck(): ReactElement {
  const { outcome, isRunning, runRequest } = useRequest(checkForUpdates);
  return (
    <>
      {outcome && <UpdateOutcomeBanner outcome={outcome} />}
      <Button
        icon="update"
        label={isRunning ? 'Checking' : 'Check for update'}
        isBusy={isRunning}
        onPress={runRequest}
      />
    </>
  );
}

export function GuidelinesPage({ onBack }: SettingsPageProps): ReactElement {
  return (
    <Screen title="Guidelines" onBack={onBack} footer={<UpdateCheck />}>
      <ScrollContent>
        {PUBLISHERS.map((publisher) => (
          <EditionGroup key={publisher} publisher={publisher} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
