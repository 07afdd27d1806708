import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import type { MetarReport } from '../../services/metar/decodeMetar';
import { getMetarChanges } from '../../services/metar/getMetarChanges';
import { isObservationOld } from '../../services/metar/observationTime';
import type { MetarOutcome } from '../../services/metar/suggestConditions';
import { useAppDispatch } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';

interface ApplyButtonProps {
  target: ConditionsTarget;
  report: MetarReport;
  outcome: MetarOutcome;
  nowMs: number;
}

function getLabel(outcome: MetarOutcome, isOld: boolean): string {
  if (outcome.kind === 'temperatureOnly') return 'Apply temperature only';
  return isOld ? 'Apply old report' : 'Apply';
}

export function ApplyButton({ target, report, outcome, nowMs }: ApplyButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const changes = getMetarChanges(report, outcome);

  function applyChanges(): void {
    if (changes === null) return;
    dispatch(changeConditions(target, changes));
    navigation.goBack();
  }

  return (
    <Button
      variant={
        outcome.kind === 'temperatureOnly' && outcome.reason === 'unanswered' ? 'secondary' : 'primary'
      }
      label={getLabel(outcome, isObservationOld(report.observedAt, nowMs))}
      isDisabled={changes === null}
      onPress={applyChanges}
    />
  );
}
