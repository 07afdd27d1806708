import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Panes } from '../../../components/Panes';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useLayout } from '../../../components/useLayout';
import { formatFluid } from '../../../services/fluids/fluidSelection';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { selectRunningSession, selectWeatherChangePreview } from '../../../services/timer/timerSelectors';
import { confirmWeatherChange } from '../../../services/timer/timerThunks';
import { ConditionsForm } from '../../conditions/ConditionsForm';
import { ConditionsShortcuts } from '../../conditions/ConditionsShortcuts';
import type { RootScreenProps } from '../../navigation/routes';
import { useOpenTab } from '../../navigation/useOpenTab';
import { OutdatedSeasonBanner } from '../../shared/OutdatedSeasonBanner';
import { ActionDock } from '../ActionDock';
import { WeatherChangeOutcome } from './WeatherChangeOutcome';
import { WeatherHistory } from './WeatherHistory';

function Confirmation(): ReactElement | null {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const session = useAppSelector(selectRunningSession);
  const preview = useAppSelector((state) => selectWeatherChangePreview(state, 'weatherChange'));
  if (!session || !preview) return null;

  function confirmChange(): void {
    dispatch(confirmWeatherChange());
    openTab('TimerTab');
  }

  return (
    <>
      <OutdatedSeasonBanner edition={session.edition} />
      <WeatherChangeOutcome session={session} preview={preview} />
      <Button
        label="Confirm weather"
        icon="check"
        isDisabled={preview.kind === 'incomplete'}
        onPress={confirmChange}
      />
    </>
  );
}

export function WeatherChangeScreen({ navigation }: RootScreenProps<'WeatherChange'>): ReactElement {
  const { isTablet, hasTwoPanes, hasLargeText } = useLayout();
  const session = useAppSelector(selectRunningSession);
  // With large text a docked confirmation would cover most of a phone, so it follows the form.
  const isConfirmationInline = !hasTwoPanes && (hasLargeText || isTablet);
  const history = session && <WeatherHistory session={session} />;

  return (
    <Screen
      title="Weather changed"
      subtitle={
        session ? `${session.authority} · ${formatFluid(session.fluid, session.brandName)}` : undefined
      }
      onBack={navigation.goBack}
    >
      <Panes
        primaryFraction={0.56}
        primary={
          <ScrollContent>
            <ConditionsForm target="weatherChange" />
            <ConditionsShortcuts target="weatherChange" />
            {isConfirmationInline && <Confirmation />}
            {!hasTwoPanes && history}
          </ScrollContent>
        }
        secondary={
          hasTwoPanes && (
            <ScrollContent>
              <Confirmation />
              {history}
            </ScrollContent>
          )
        }
      />
      {!hasTwoPanes && !isConfirmationInline && (
        <ActionDock>
          <Confirmation />
        </ActionDock>
      )}
    </Screen>
  );
}
