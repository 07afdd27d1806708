import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_STYLES } from '../../components/theme/contentStyles';
import { ConditionsForm } from '../conditions/ConditionsForm';
import { ConditionsShortcuts } from '../conditions/ConditionsShortcuts';
import { AircraftRow } from './AircraftRow';
import { FluidCard } from './FluidCard';

export function CalculatorInputs(): ReactElement {
  return (
    <View style={CONTENT_STYLES.stack}>
      <ConditionsForm target="calculator" />
      <FluidCard />
      <AircraftRow />
      <ConditionsShortcuts target="calculator" />
    </View>
  );
}
