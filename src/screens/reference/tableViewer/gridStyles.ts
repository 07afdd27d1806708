import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { createStylesHook } from '../../../components/theme/useTheme';

export const useGridStyles = createStylesHook((colors) => ({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  fixedColumn: { backgroundColor: colors.surfaceVariant },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
  },
  // The corner takes the height that the wrapped column headers need.
  corner: { flexGrow: 1 },
  columnLabel: { flex: 1, paddingHorizontal: SPACING.xs / 2 },
  rowGroup: { borderTopWidth: 1, borderTopColor: colors.outline },
  rowHeader: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { flex: 1, paddingLeft: SPACING.sm, paddingRight: SPACING.md / 2 },
  mixtures: { alignSelf: 'stretch', justifyContent: 'space-around' },
  row: { flex: 1, flexDirection: 'row' },
}));
