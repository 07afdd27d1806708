import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionDock } from '../../components/ActionDock';
import { Panes } from '../../components/Panes';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../components/theme/tokens';
import { useLayout } from '../../components/useLayout';
import type { Session } from '../../services/timer/session';
import { SessionDetails } from './SessionDetails';
import { SessionGuidance } from './SessionGuidance';
import { SessionNotices } from './SessionNotices';
import { SessionTimesCard } from './SessionTimesCard';
import { PrimaryTimerActions, SecondaryTimerActions } from './TimerActions';
import { TimerRing } from './TimerRing';
import { useTimerLevel } from './useTimerLevel';

const MIN_RING_DIAMETER = 232;
const LARGE_TEXT_RING_DIAMETER = 280;
const MAX_RING_DIAMETER = 480;

/** The ring takes the share of the window's height that leaves the times visible beneath it. */
function useRingDiameter(): number {
  const { width, height } = useWindowDimensions();
  const { isTablet, hasTwoPanes, hasLargeText } = useLayout();
  if (hasTwoPanes) return Math.min(height * 0.58, width * 0.44, MAX_RING_DIAMETER);
  if (isTablet) return Math.min(height * 0.39, MAX_RING_DIAMETER);
  const minDiameter = hasLargeText ? LARGE_TEXT_RING_DIAMETER : MIN_RING_DIAMETER;
  return Math.max(Math.min(height * 0.3, width * 0.8), minDiameter);
}

export function SessionView({ session }: { session: Session }): ReactElement {
  const { isTablet, hasTwoPanes, hasLargeText } = useLayout();
  const level = useTimerLevel(session);
  const diameter = useRingDiameter();
  // With large text the wrapped buttons would cover most of a phone, so they scroll with the content.
  const areActionsDocked = isTablet || !hasLargeText;

  const notices = <SessionNotices session={session} level={level} />;
  const details = <SessionDetails session={session} />;
  const dock = (
    <ActionDock>
      <PrimaryTimerActions level={level} />
      <SecondaryTimerActions session={session} />
    </ActionDock>
  );

  return (
    <Panes
      primaryFraction={0.56}
      primary={
        <>
          <ScrollContent>
            <View style={isTablet && styles.tabletRing}>
              <TimerRing session={session} level={level} diameter={diameter} />
            </View>
            {!hasTwoPanes && notices}
            {!areActionsDocked && <PrimaryTimerActions level={level} />}
            <SessionTimesCard session={session} level={level} />
            {!hasTwoPanes && details}
            {!areActionsDocked && <SecondaryTimerActions session={session} />}
          </ScrollContent>
          {!hasTwoPanes && areActionsDocked && dock}
        </>
      }
      secondary={
        hasTwoPanes && (
          <>
            <ScrollContent>
              {notices}
              {details}
              <SessionGuidance session={session} />
            </ScrollContent>
            {dock}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tabletRing: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.sm },
});
