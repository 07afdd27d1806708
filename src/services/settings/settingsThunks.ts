import { changeConditions } from '../conditions/conditionsThunks';
import type { Authority } from '../dataset/vocabulary';
import type { AppThunk } from '../store/createAppStore';
import { updateSettings } from './settingsSlice';

export function changeDefaultAuthority(authority: Authority): AppThunk {
  return (dispatch) => {
    // The conditions change first: their rules compare the visibility ranges of the old and new authority.
    dispatch(changeConditions('calculator', { authority }));
    dispatch(updateSettings({ authority }));
  };
}
