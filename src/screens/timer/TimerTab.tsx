import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../components/theme/tokens';
import { formatSeason } from '../../services/dataset/edition';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { KeepAwake } from './KeepAwake';
import { NoSessionView } from './NoSessionView';
import { SessionView } from './SessionView';

export function TimerTab(): ReactElement {
  const navigation = useRootNavigation();
  const session = useAppSelector((state) => state.timer.session);

  return (
    <Screen
      title="Timer"
      subtitle={session ? `${session.authority} · ${formatSeason(session.edition.season)}` : undefined}
      actions={
        <Button
          variant="text"
          icon="history"
          label="Log"
          style={styles.logButton}
          onPress={() => navigation.navigate('TimerLog')}
        />
      }
    >
      <KeepAwake />
      {session ? <SessionView session={session} /> : <NoSessionView />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logButton: { paddingRight: SPACING.xs },
});
