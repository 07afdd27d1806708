import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_STYLES } from './theme/contentStyles';
import { createStylesHook } from './theme/useTheme';

/** The buttons below the scrolling content of a screen or pane. */
export function ActionDock({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dock}>
      <View style={CONTENT_STYLES.footer}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dock: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
}));
