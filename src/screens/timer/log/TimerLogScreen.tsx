import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Panes } from '../../../components/Panes';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../components/useLayout';
import { VirtualList } from '../../../components/VirtualList';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { selectLogEntries } from '../../../services/timer/log/logSlice';
import { loadLog } from '../../../services/timer/log/logThunks';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { StorageNotices } from '../../navigation/StorageNotices';
import { LogEntryDetail } from './LogEntryDetail';
import { LogRow } from './LogRow';

function LogEntries(): ReactElement {
  const navigation = useRootNavigation();
  const { hasTwoPanes } = useLayout();
  const entries = useAppSelector(selectLogEntries);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = entries.find(({ id }) => id === selectedId) ?? entries[0];
  const openEntry = useCallback(
    (sessionId: string) => {
      setSelectedId(sessionId);
      if (!hasTwoPanes) navigation.navigate('LogEntry', { sessionId });
    },
    [hasTwoPanes, navigation],
  );

  if (!selectedEntry) {
    return (
      <EmptyState
        icon="history"
        title="No treatments yet"
        message="Each timer that you stop, reset or replace is kept here, ready to e-mail or share."
      />
    );
  }
  return (
    <Panes
      primary={
        <VirtualList
          data={entries}
          renderItem={({ item, index }) => (
            <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
              <LogRow
                session={item}
                isSelected={hasTwoPanes && item === selectedEntry}
                onSelect={openEntry}
              />
            </ListCell>
          )}
        />
      }
      secondary={hasTwoPanes && <LogEntryDetail key={selectedEntry.id} session={selectedEntry} />}
    />
  );
}

export function TimerLogScreen({ navigation }: RootScreenProps<'TimerLog'>): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.log.status);
  useEffect(() => {
    dispatch(loadLog());
  }, [dispatch]);

  return (
    <Screen title="Log" onBack={navigation.goBack}>
      <StorageNotices />
      {status === 'loaded' && <LogEntries />}
      {status === 'loading' && <ActivityIndicator aria-label="Opening the log" style={styles.spinner} />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="The log did not open"
          message="Your entries are still on this device."
        >
          <Button label="Try again" onPress={() => dispatch(loadLog())} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
