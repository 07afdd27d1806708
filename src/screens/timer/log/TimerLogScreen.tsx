import { useState, type ReactElement } from 'react';

import { Panes } from '../../../components/Panes';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../components/useLayout';
import { useAppSelector } from '../../../services/store/hooks';
import { selectLogEntries } from '../../../services/timer/log/logSlice';
import type { RootScreenProps } from '../../navigation/routes';
import { StorageNotices } from '../../navigation/StorageNotices';
import { LogEntryDetail } from './LogEntryDetail';
import { LogList } from './LogList';
import { LogLoader } from './LogLoader';

export function TimerLogScreen({ navigation, route }: RootScreenProps<'TimerLog'>): ReactElement {
  const { hasTwoPanes } = useLayout();
  const entries = useAppSelector(selectLogEntries);
  const [selectedId, setSelectedId] = useState(route.params?.sessionId);
  const detailEntry = hasTwoPanes ? (entries.find(({ id }) => id === selectedId) ?? entries[0]) : undefined;

  function openEntry(sessionId: string): void {
    setSelectedId(sessionId);
    if (!hasTwoPanes) navigation.navigate('LogEntry', { sessionId });
  }

  return (
    <Screen title="Log" onBack={navigation.goBack}>
      <StorageNotices />
      <LogLoader>
        <Panes
          primary={<LogList selectedId={detailEntry?.id} onSelect={openEntry} />}
          secondary={detailEntry && <LogEntryDetail key={detailEntry.id} session={detailEntry} />}
        />
      </LogLoader>
    </Screen>
  );
}
