import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../components/theme/tokens';
import { CITATION_KEY } from '../../services/holdover/notes/guidelineNote';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

export function CitationKey(): ReactElement {
  return <Footnote>{CITATION_KEY}</Footnote>;
}

const styles = StyleSheet.create({
  footnote: { padding: SPACING.xs },
});
