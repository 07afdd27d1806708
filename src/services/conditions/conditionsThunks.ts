import { stepTemperature } from '../holdover/temperature';
import type { AppThunk } from '../store/createAppStore';
import { applyConditionsChanges } from './applyConditionsChanges';
import type { ConditionsInput, ConditionsTarget } from './conditionsInput';
import { selectConditionsInput, selectInputDataset } from './conditionsSelectors';
import { setConditionsForm } from './conditionsSlice';

export function changeConditions(target: ConditionsTarget, changes: Partial<ConditionsInput>): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const input = applyConditionsChanges(selectConditionsInput(state, target), changes, (candidate) =>
      selectInputDataset(state, candidate),
    );
    dispatch(setConditionsForm({ target, form: { input, lastUsedAt: clock.getNowMs() } }));
  };
}

export function stepConditionsTemperature(target: ConditionsTarget, direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const { temperatureC } = selectConditionsInput(getState(), target);
    const unit = getState().settings.temperatureUnit;
    dispatch(changeConditions(target, { temperatureC: stepTemperature(temperatureC, direction, unit) }));
  };
}
