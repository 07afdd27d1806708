import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../services/store/hooks';
import { getEndTimes } from '../../services/timer/sessionTimes';
import { selectCalculatorWeatherEffect, selectRunningSession } from '../../services/timer/timerSelectors';
import { useClockValue } from '../shared/useClockValue';
import { useOpenWeatherChange } from './weatherChange/useOpenWeatherChange';

/** The calculator never changes a running session by itself, so it offers the step when its weather is worse. */
export function ShorterTimeOffer(): ReactElement | null {
  const openWeatherChange = useOpenWeatherChange('calculator');
  const session = useAppSelector(selectRunningSession);
  const effect = useAppSelector(selectCalculatorWeatherEffect);
  const isBeforeMaximum = useClockValue((nowMs) => session !== null && nowMs < getEndTimes(session).maxEndAt);
  if (effect === 'none' || !isBeforeMaximum) return null;

  return (
    <Banner
      tone="warning"
      title={`This weather ${effect === 'shortens' ? 'shortens' : 'ends'} your running timer`}
      action={{ label: 'Review', onPress: openWeatherChange }}
    />
  );
}
