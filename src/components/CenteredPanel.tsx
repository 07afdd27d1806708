import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useLayout } from './useLayout';

/** Keeps a single-column `Screen` at a readable size in the middle of a tablet. It fills a phone. */
export function CenteredPanel({ children }: { children: ReactNode }): ReactElement {
  const { isTablet } = useLayout();
  return (
    // `Screen` measures the keyboard from the top of the window, so it cannot avoid it from the middle.
    <KeyboardAvoidingView behavior="padding" enabled={isTablet} style={styles.window}>
      <View style={[styles.panel, isTablet && styles.tabletPanel]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { flex: 1, width: '100%' },
  tabletPanel: { maxWidth: 600, maxHeight: 800 },
});
