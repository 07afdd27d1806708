import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

const COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SPACING.lg,
} as const;

/** The margins that every screen shares. `list` is the `contentContainerStyle` of a FlatList. */
export const CONTENT_STYLES = StyleSheet.create({
  list: { ...COLUMN, flexGrow: 1, paddingBottom: SPACING.lg },
  stack: { gap: SPACING.sm },
  footer: { ...COLUMN, gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
