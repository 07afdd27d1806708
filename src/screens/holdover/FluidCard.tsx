import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import { MIXTURES, type FluidType } from '../../services/dataset/vocabulary';
import { createTypeSelection, getBrandName } from '../../services/fluids/fluidSelection';
import { setFluidSelection } from '../../services/fluids/fluidsSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { FLUID_TYPE_SEGMENTS } from '../shared/segments';

const MIXTURE_SEGMENTS = MIXTURES.map((value) => ({ value, label: value }));

export function FluidCard(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const dataset = useAppSelector(selectCalculatorDataset);
  const selection = useAppSelector((state) => state.fluids.selection);
  const brandLabel = selection ? (getBrandName(dataset, selection.fluidId) ?? 'Generic') : 'Brand';

  function chooseFluidType(fluidType: FluidType): void {
    if (fluidType === selection?.fluidType) return;
    dispatch(setFluidSelection(createTypeSelection(dataset, fluidType, selection)));
  }

  return (
    <Card title={selection ? undefined : 'Fluid type or brand'} style={selection && styles.compactCard}>
      <View style={styles.row}>
        <SegmentedControl
          accessibilityLabel="Fluid type"
          segments={FLUID_TYPE_SEGMENTS}
          value={selection?.fluidType ?? null}
          onChange={chooseFluidType}
          style={styles.types}
        />
        <Touchable
          aria-label={selection ? `Brand, ${brandLabel}` : 'Brand'}
          onPress={() => navigation.navigate('BrandSheet')}
          style={styles.brand}
        >
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.brandLabel}>
            {brandLabel}
          </AppText>
          <Icon name="chevron-down" />
        </Touchable>
      </View>
      {selection?.mixture && (
        <SegmentedControl
          accessibilityLabel="Mixture"
          segments={MIXTURE_SEGMENTS}
          value={selection.mixture}
          onChange={(mixture) => dispatch(setFluidSelection({ ...selection, mixture }))}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  compactCard: { gap: SPACING.xs, padding: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  types: { flexGrow: 1 },
  brand: {
    flexGrow: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.minimum,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  brandLabel: { flexShrink: 1 },
}));
