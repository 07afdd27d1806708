import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualised list read as one card with dividers. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { backgroundColor: colors.surface },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
