import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { WEATHER_ICONS } from '../../components/weatherIcons';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import { ICE_PELLET_WEATHERS, type Weather } from '../../services/dataset/vocabulary';
import { WEATHER_LABELS } from '../../services/holdover/weatherLabels';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';

const WEATHER_GROUPS: { title: string; weathers: readonly Weather[] }[] = [
  { title: 'Holdover times', weathers: ['snowWithFreezingFog', 'snowWithRain', 'rainOnColdSoakedWing'] },
  { title: 'Ice pellets or small hail: allowance times', weathers: ICE_PELLET_WEATHERS },
  { title: 'No time exists', weathers: ['hail', 'otherMixture'] },
];

export function WeatherSheet({ navigation, route }: RootScreenProps<'WeatherSheet'>): ReactElement {
  const { target } = route.params;
  const dispatch = useAppDispatch();
  const selectedWeather = useAppSelector((state) => selectConditionsInput(state, target).weather);

  function chooseWeather(weather: Weather): void {
    dispatch(changeConditions(target, { weather }));
    navigation.goBack();
  }

  return (
    <Sheet title="Mixed and other weather" onClose={navigation.goBack}>
      <ScrollContent>
        {WEATHER_GROUPS.map(({ title, weathers }) => (
          <ListGroup key={title} title={title}>
            {weathers.map((weather) => (
              <ListRow
                key={weather}
                role="radio"
                icon={WEATHER_ICONS[weather]}
                title={WEATHER_LABELS[weather]}
                isSelected={weather === selectedWeather}
                onPress={() => chooseWeather(weather)}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Sheet>
  );
}
