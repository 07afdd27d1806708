import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import { useSelectionStyle } from '../../components/useSelectionStyle';
import { WEATHER_ICONS } from '../../components/weatherIcons';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import type { Weather } from '../../services/dataset/vocabulary';
import { WEATHER_LABELS } from '../../services/holdover/weatherLabels';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';

const COMMON_WEATHERS: Weather[] = ['snow', 'freezingFog', 'activeFrost', 'freezingDrizzle', 'freezingRain'];

interface WeatherTileProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function WeatherTile({ label, icon, isSelected, onPress }: WeatherTileProps): ReactElement {
  const styles = useStyles();
  const getSelectionStyle = useSelectionStyle();
  const { isTablet } = useLayout();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isTablet && styles.tabletTile, getSelectionStyle(isSelected)]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function CommonWeatherTile({
  target,
  weather,
}: {
  target: ConditionsTarget;
  weather: Weather;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector((state) => selectConditionsInput(state, target).weather === weather);
  return (
    <WeatherTile
      label={WEATHER_LABELS[weather]}
      icon={WEATHER_ICONS[weather]}
      isSelected={isSelected}
      onPress={() => dispatch(changeConditions(target, { weather }))}
    />
  );
}

/** Opens the list of all other weather, and shows the one that is chosen from it. */
function OtherWeatherTile({ target }: { target: ConditionsTarget }): ReactElement {
  const navigation = useRootNavigation();
  const otherWeather = useAppSelector((state) => {
    const { weather } = selectConditionsInput(state, target);
    return weather === null || COMMON_WEATHERS.includes(weather) ? null : weather;
  });
  return (
    <WeatherTile
      label={otherWeather ? WEATHER_LABELS[otherWeather] : 'Mixed, other'}
      icon="dots-horizontal"
      isSelected={otherWeather !== null}
      onPress={() => navigation.navigate('WeatherSheet', { target })}
    />
  );
}

/** Each tile selects its own state, so a tap renders only the two tiles that change. */
export function WeatherGrid({ target }: { target: ConditionsTarget }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Weather" style={styles.grid}>
      {COMMON_WEATHERS.map((weather) => (
        <CommonWeatherTile key={weather} target={target} weather={weather} />
      ))}
      <OtherWeatherTile target={target} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.minimum + SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
  tabletTile: { minHeight: TOUCH_TARGET.primary + SPACING.lg, gap: SPACING.xs },
  label: { letterSpacing: -0.2 },
}));
