import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING, TOUCH_TARGET, type ColorName } from './theme/tokens';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A read-only row of a `ListGroup`. The value moves below the label when both do not fit on one line. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { maxWidth: '100%' },
});
