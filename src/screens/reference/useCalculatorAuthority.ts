import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import type { Authority } from '../../services/dataset/vocabulary';
import { useAppSelector } from '../../services/store/hooks';

export function useCalculatorAuthority(): Authority {
  return useAppSelector((state) => selectCalculatorDataset(state).authority);
}
