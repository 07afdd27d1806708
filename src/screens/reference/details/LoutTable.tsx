import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import { SPACING } from '../../../components/theme/tokens';
import { useLayout } from '../../../components/useLayout';
import type { FluidListing } from '../../../services/dataset/datasetFile';
import { SPEED_CLASSES, type SpeedClass } from '../../../services/dataset/vocabulary';
import { formatTemperature, type TemperatureUnit } from '../../../services/holdover/temperature';

interface LoutTableProps {
  listings: FluidListing[];
  unit: TemperatureUnit;
}

const TITLE = 'Lowest use temperature (LOUT)';
const SPEED_CLASS_LABELS: Record<SpeedClass, string> = {
  low: 'Low\nspeed',
  middle: 'Middle\nspeed',
  high: 'High\nspeed',
};

function formatLout(loutC: number | null, unit: TemperatureUnit): string {
  return loutC === null ? 'Not tested' : formatTemperature(loutC, unit);
}

function LoutRow({
  listing: { mixture, loutC },
  unit,
}: {
  listing: FluidListing;
  unit: TemperatureUnit;
}): ReactElement {
  const values = SPEED_CLASSES.map(
    (speedClass) => `${speedClass} speed ${formatLout(loutC[speedClass], unit)}`,
  );
  return (
    <View accessible aria-label={`${mixture}: ${values.join(', ')}`} style={styles.row}>
      <AppText style={styles.mixture}>{mixture}</AppText>
      {SPEED_CLASSES.map((speedClass) => (
        <AppText
          key={speedClass}
          variant={loutC[speedClass] === null ? 'caption' : 'bodyStrong'}
          color={loutC[speedClass] === null ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {formatLout(loutC[speedClass], unit)}
        </AppText>
      ))}
    </View>
  );
}

/** Four columns do not fit large text, which gets one row per value instead. */
export function LoutTable({ listings, unit }: LoutTableProps): ReactElement {
  const { hasLargeText } = useLayout();
  if (hasLargeText) {
    return (
      <ListGroup title={TITLE}>
        {listings.flatMap(({ mixture, loutC }) =>
          SPEED_CLASSES.map((speedClass) => (
            <DetailRow
              key={mixture + speedClass}
              label={`${mixture}, ${speedClass} speed`}
              value={formatLout(loutC[speedClass], unit)}
            />
          )),
        )}
      </ListGroup>
    );
  }

  return (
    <ListGroup title={TITLE}>
      <View aria-hidden style={styles.row}>
        <AppText variant="small" color="textSecondary" style={styles.mixture}>
          Mixture
        </AppText>
        {SPEED_CLASSES.map((speedClass) => (
          <AppText key={speedClass} variant="small" color="textSecondary" style={styles.value}>
            {SPEED_CLASS_LABELS[speedClass]}
          </AppText>
        ))}
      </View>
      {listings.map((listing) => (
        <LoutRow key={listing.mixture} listing={listing} unit={unit} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  mixture: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
});
