import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { loadLog } from '../../../services/timer/log/logThunks';

/** Loads the log, and shows its progress or failure until `children` can read it. */
export function LogLoader({ children }: { children: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.log.status);
  useEffect(() => {
    dispatch(loadLog());
  }, [dispatch]);

  if (status === 'loaded') return children;
  if (status !== 'failed') return <ActivityIndicator aria-label="Opening the log" style={styles.spinner} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="The log did not open"
      message="Your entries are still on this device."
    >
      <Button label="Try again" onPress={() => dispatch(loadLog())} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
