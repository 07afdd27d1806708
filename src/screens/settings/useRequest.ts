import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { AppThunk } from '../../services/store/createAppStore';
import { useAppDispatch } from '../../services/store/hooks';

interface Request<Outcome> {
  outcome: Outcome | null;
  isRunning: boolean;
  runRequest: () => void;
}

/** Runs a thunk that never rejects. Its outcome is cleared when the screen loses the focus. */
export function useRequest<Outcome extends string>(
  createThunk: () => AppThunk<Promise<Outcome>>,
): Request<Outcome> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => navigation.addListener('blur', () => setOutcome(null)), [navigation]);

  async function runRequest(): Promise<void> {
    setOutcome(null);
    setIsRunning(true);
    setOutcome(await dispatch(createThunk()));
    setIsRunning(false);
  }

  return { outcome, isRunning, runRequest };
}
