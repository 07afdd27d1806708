import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Clock } from '../../services/clock/Clock';
import { formatClockTime } from '../../services/clock/formatTime';
import type { Settings } from '../../services/settings/settings';
import { useAppSelector, useServices } from '../../services/store/hooks';
import type { Session } from '../../services/timer/session';
import { listAlertTimes } from '../../services/timer/timerLevel';
import { useClockValue } from '../shared/useClockValue';

const STATUS_PREFIXES = { set: 'Alerts set for', inexact: 'Alerts due at', pending: 'Setting alerts for' };

/** Returns for example "06:02, 06:05 and 06:07 UTC", or null when no alert is left to fire. */
function formatUpcomingTimes(session: Session, settings: Settings, clock: Clock): string | null {
  const isUtc = settings.startClock === 'utc';
  const times = listAlertTimes(session, settings)
    .filter(({ fireAt }) => fireAt > clock.getNowMs())
    .map(({ fireAt }) => formatClockTime(fireAt, isUtc ? 0 : clock.getUtcOffsetMinutes(fireAt)));
  const lastTime = times.pop();
  if (lastTime === undefined || session.stoppedAt !== null) return null;
  return `${times.length > 0 ? `${times.join(', ')} and ` : ''}${lastTime} ${isUtc ? 'UTC' : 'local'}`;
}

/** Lists the alerts that will fire. `AlertProblemBanner` replaces it when they will not. */
export function AlertSchedule({ session }: { session: Session }): ReactElement | null {
  const { clock } = useServices();
  const status = useAppSelector((state) => state.alerts.status);
  const settings = useAppSelector((state) => state.settings);
  const times = useClockValue(() => formatUpcomingTimes(session, settings, clock));
  if (times === null || status === 'denied' || status === 'failed') return null;

  return (
    <Card style={styles.card}>
      <Icon name={status === 'set' ? 'bell-ring-outline' : 'bell-outline'} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {STATUS_PREFIXES[status]} {times}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
