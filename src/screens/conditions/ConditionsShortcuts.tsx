import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../components/theme/tokens';
import type { ConditionsTarget } from '../../services/conditions/conditionsInput';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { isSnowWeather } from '../../services/holdover/weather';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';

/** The other ways to fill in a `ConditionsForm`. */
export function ConditionsShortcuts({ target }: { target: ConditionsTarget }): ReactElement {
  const navigation = useRootNavigation();
  const isSnowing = useAppSelector((state) => {
    const { weather } = selectConditionsInput(state, target);
    return weather !== null && isSnowWeather(weather);
  });

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={isSnowing ? undefined : 'text-box-search-outline'}
        label="Use METAR"
        onPress={() => navigation.navigate('Metar', { target })}
        style={styles.button}
      />
      {isSnowing && (
        <>
          <Button
            variant="secondary"
            label="Visibility"
            accessibilityLabel="Enter visibility"
            onPress={() => navigation.navigate('SnowIntensity', { target })}
            style={styles.button}
          />
          <Button
            variant="secondary"
            label="Snow rate"
            onPress={() => navigation.navigate('SnowRateSheet', { target })}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
