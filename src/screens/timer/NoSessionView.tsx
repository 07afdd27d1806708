import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Panes } from '../../components/Panes';
import { ScrollContent } from '../../components/ScrollContent';
import { useLayout } from '../../components/useLayout';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { useOpenTab } from '../navigation/useOpenTab';
import { AlertProblemBanner } from './AlertProblemBanner';
import { LogList } from './log/LogList';
import { LogLoader } from './log/LogLoader';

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

export function NoSessionView(): ReactElement {
  const navigation = useRootNavigation();
  const openTab = useOpenTab();
  const { hasTwoPanes } = useLayout();
  const hasUnreadableSession = useAppSelector((state) => state.timer.hasUnreadableSession);

  function openEntry(sessionId: string): void {
    navigation.navigate('TimerLog', { sessionId });
  }

  return (
    <Panes
      primaryFraction={0.56}
      primary={
        <ScrollContent>
          <AlertProblemBanner hasUpcomingAlerts={false} />
          <EmptyState {...EMPTY_STATES[hasUnreadableSession ? 'unreadable' : 'none']}>
            <Button label="Look up holdover time" icon="snowflake" onPress={() => openTab('HoldoverTab')} />
          </EmptyState>
        </ScrollContent>
      }
      secondary={
        hasTwoPanes && (
          <LogLoader>
            <LogList title="Past treatments" onSelect={openEntry} />
          </LogLoader>
        )
      }
    />
  );
}
