import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../components/theme/tokens';
import { formatSeason } from '../../services/dataset/edition';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { useOpenTab } from '../navigation/useOpenTab';
import { AlertProblemBanner } from './AlertProblemBanner';
import { KeepAwake } from './KeepAwake';
import { SessionView } from './SessionView';

const EMPTY_STATES = {
  none: {
    icon: 'timer-outline',
    title: 'No timer running',
    message:
      'Look up your holdover time, then start the timer. It warns you before the time runs out, also with the screen locked.',
  },
  unreadable: {
    icon: 'timer-alert-outline',
    title: 'The last timer could not be read',
    message: 'Any alerts it had set stay on until you start a new timer.',
  },
} as const;

function NoTimer(): ReactElement {
  const openTab = useOpenTab();
  const hasUnreadableSession = useAppSelector((state) => state.timer.hasUnreadableSession);
  return (
    <ScrollContent>
      <AlertProblemBanner hasUpcomingAlerts={false} />
      <EmptyState {...EMPTY_STATES[hasUnreadableSession ? 'unreadable' : 'none']}>
        <Button label="Look up holdover time" icon="snowflake" onPress={() => openTab('HoldoverTab')} />
      </EmptyState>
    </ScrollContent>
  );
}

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
      {session ? <SessionView session={session} /> : <NoTimer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logButton: { paddingRight: SPACING.xs },
});
