import type { ReactElement } from 'react';

import { ActionDock } from '../../../components/ActionDock';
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
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { WeatherChangeOutcome } from './WeatherChangeOutcome';
import { WeatherHistory } from './WeatherHistory';

function Confirmation({ onConfirm }: { onConfirm: () => void }): ReactElement | null {
  const session = useAppSelector(selectRunningSession);
  const preview = useAppSelector((state) => selectWeatherChangePreview(state, 'weatherChange'));
  if (!session || !preview) return null;

  return (
    <>
      <OutdatedSeasonBanner edition={session.edition} />
      <WeatherChangeOutcome session={session} preview={preview} />
      <Button
        label="Confirm weather"
        icon="check"
        isDisabled={preview.kind === 'incomplete'}
        onPress={onConfirm}
      />
    </>
  );
}

export function WeatherChangeScreen({ navigation }: RootScreenProps<'WeatherChange'>): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { isTablet, hasTwoPanes, hasLargeText } = useLayout();
  const session = useAppSelector(selectRunningSession);
  // Leaving worse weather unconfirmed would keep a time that is too long, and incomplete weather may be worse.
  const mayShortenTime = useAppSelector((state) => {
    const preview = selectWeatherChangePreview(state, 'weatherChange');
    return preview !== null && (preview.kind === 'incomplete' || preview.effect !== 'none');
  });
  const { discardDialog, closeForm } = useDiscardGuard(mayShortenTime);
  // With large text a docked confirmation would cover most of a phone, so it follows the form.
  const isConfirmationInline = !hasTwoPanes && (hasLargeText || isTablet);
  const history = session && <WeatherHistory session={session} />;

  function confirmChange(): void {
    dispatch(confirmWeatherChange());
    closeForm();
    openTab('TimerTab');
  }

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
            {isConfirmationInline && <Confirmation onConfirm={confirmChange} />}
            {!hasTwoPanes && history}
          </ScrollContent>
        }
        secondary={
          hasTwoPanes && (
            <ScrollContent>
              <Confirmation onConfirm={confirmChange} />
              {history}
            </ScrollContent>
          )
        }
      />
      {!hasTwoPanes && !isConfirmationInline && (
        <ActionDock>
          <Confirmation onConfirm={confirmChange} />
        </ActionDock>
      )}
      {discardDialog}
    </Screen>
  );
}
