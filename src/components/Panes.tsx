import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from './theme/useTheme';

interface PanesProps {
  primary: ReactNode;
  /** null or false leaves the whole width to `primary`, which stays mounted and keeps its state. */
  secondary: ReactNode;
  /** The primary pane's share of the width beside a secondary pane. */
  primaryFraction?: number;
}

export function Panes({ primary, secondary, primaryFraction = 0.4 }: PanesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={{ flex: secondary ? primaryFraction : 1 }}>{primary}</View>
      {secondary ? <View style={[styles.secondary, { flex: 1 - primaryFraction }]}>{secondary}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  secondary: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.outline },
}));
