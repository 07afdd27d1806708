import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../services/store/hooks';
import { selectSessionById } from '../../../services/timer/log/logSlice';
import { formatSessionStart } from '../../../services/timer/sessionText';
import type { RootScreenProps } from '../../navigation/routes';
import { LogEntryDetail } from './LogEntryDetail';

export function LogEntryScreen({ navigation, route }: RootScreenProps<'LogEntry'>): ReactElement {
  // The session is null while the screen closes after its deletion.
  const session = useAppSelector((state) => selectSessionById(state, route.params.sessionId));
  return (
    <Screen
      title="Log entry"
      subtitle={session ? formatSessionStart(session) : undefined}
      onBack={navigation.goBack}
    >
      {session && <LogEntryDetail session={session} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
