import { useAppDispatch } from '../../../services/store/hooks';
import { prepareWeatherChange } from '../../../services/timer/timerThunks';
import { useRootNavigation } from '../../navigation/routes';

/** Returns a function that opens "Weather changed" with the conditions of `source`. */
export function useOpenWeatherChange(source: 'session' | 'calculator'): () => void {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  return () => {
    dispatch(prepareWeatherChange(source));
    navigation.navigate('WeatherChange');
  };
}
