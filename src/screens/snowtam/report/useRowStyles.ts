import { StyleSheet } from 'react-native';

import { SPACING } from '../../../components/theme/tokens';
import { createStylesHook } from '../../../components/theme/useTheme';

/** The rows inside the cards of a report. The end of a `spread` row wraps below its start when needed. */
export const useRowStyles = createStylesHook((colors) => ({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  fitted: { maxWidth: '100%' },
  divided: {
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
}));
