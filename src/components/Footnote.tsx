import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from './theme/tokens';

/** An explanation below a card or a `ListGroup`, aligned with the group's title. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
