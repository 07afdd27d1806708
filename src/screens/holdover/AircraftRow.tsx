import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { formatAircraftConfiguration } from '../../services/aircraft/aircraft';
import { selectCurrentAircraft } from '../../services/aircraft/aircraftSlice';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';

export function AircraftRow(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const aircraft = useAppSelector(selectCurrentAircraft);
  const name = aircraft?.name ?? 'Set up the aircraft';
  const configuration = aircraft ? formatAircraftConfiguration(aircraft) : '';

  return (
    <Touchable
      aria-label={`Aircraft, ${name}, ${configuration}`}
      onPress={() => navigation.navigate('AircraftSheet')}
      style={styles.row}
    >
      <Icon name="airplane" color="textSecondary" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {configuration}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
