import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS, SPACING, type TextVariant } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { useLayout } from '../../components/useLayout';
import { useSelectionStyle } from '../../components/useSelectionStyle';
import type { VisibilityRow, VisibilityTable } from '../../services/dataset/datasetFile';
import type { Lighting, VisibilityUnit } from '../../services/dataset/vocabulary';
import { formatTemperatureBand } from '../../services/holdover/temperature';
import {
  createVisibilityGrid,
  getVisibilityBands,
  type VisibilityGridRow,
} from '../../services/holdover/visibilityGrid';
import { formatVisibility } from '../../services/holdover/visibilityRange';
import { INTENSITY_LABELS } from '../../services/holdover/weatherLabels';

interface VisibilityGridProps {
  table: VisibilityTable;
  unit: VisibilityUnit;
  lightings: readonly Lighting[];
  highlightedCell: VisibilityRow | null;
}

interface HeaderRowProps {
  table: VisibilityTable;
  lightings: readonly Lighting[];
}

interface IntensityRowProps {
  row: VisibilityGridRow;
  /** −1 when no cell of `row` is highlighted. */
  highlightedIndex: number;
}

function getTextVariant(isTablet: boolean): TextVariant {
  return isTablet ? 'body' : 'small';
}

function HeaderRow({ table, lightings }: HeaderRowProps): ReactElement {
  const styles = useStyles();
  const textVariant = getTextVariant(useLayout().isTablet);
  const bands = getVisibilityBands(table);
  return (
    <View aria-hidden style={styles.header}>
      <AppText variant={textVariant} color="textSecondary" style={styles.limit}>
        Visibility
      </AppText>
      {lightings.map((lighting) => (
        <View key={lighting} style={{ flex: bands.length }}>
          <AppText variant="label" isCentered style={styles.lighting}>
            {lighting}
          </AppText>
          <View style={styles.bands}>
            {bands.map((band) => (
              <AppText key={band} variant="small" color="textSecondary" isCentered style={styles.column}>
                {formatTemperatureBand(band)}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function IntensityRow({
  row: { limit, isOpenEnded, cells },
  highlightedIndex,
}: IntensityRowProps): ReactElement {
  const styles = useStyles();
  const getSelectionStyle = useSelectionStyle();
  const { isTablet } = useLayout();
  const textVariant = getTextVariant(isTablet);
  const limitText = `${isOpenEnded ? '>' : '≤'}\u00a0${formatVisibility(limit)}`;
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant={textVariant}
        color={highlightedIndex >= 0 ? 'primary' : 'textSecondary'}
        style={styles.limit}
      >
        {limitText}
      </AppText>
      {cells.map((cell, index) => {
        const isHighlighted = index === highlightedIndex;
        const columnText = `${cell.lighting}, ${formatTemperatureBand(cell.band)}`;
        return (
          <View
            key={columnText}
            accessible
            aria-label={`${limitText}, ${columnText}: ${INTENSITY_LABELS[cell.intensity]}`}
            aria-selected={isHighlighted}
            style={[styles.cell, isTablet && styles.tabletCell, getSelectionStyle(isHighlighted)]}
          >
            <AppText variant={textVariant} color={isHighlighted ? 'primary' : 'text'} isCentered>
              {INTENSITY_LABELS[cell.intensity]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function VisibilityGrid({
  table,
  unit,
  lightings,
  highlightedCell,
}: VisibilityGridProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const rows = useMemo(() => createVisibilityGrid(table, lightings, unit), [table, lightings, unit]);
  return (
    <View style={[styles.grid, isTablet && styles.tabletGrid]}>
      <HeaderRow table={table} lightings={lightings} />
      {rows.map((row, index) => (
        <IntensityRow
          key={index}
          row={row}
          highlightedIndex={row.cells.findIndex((cell) => cell === highlightedCell)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { padding: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: SPACING.sm },
  lighting: { marginBottom: SPACING.xs },
  bands: { flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  limit: { flex: 1.05, marginLeft: SPACING.xs },
  cell: { flex: 1, justifyContent: 'center', minHeight: 32, paddingVertical: SPACING.xs },
  tabletGrid: { paddingHorizontal: SPACING.sm },
  tabletCell: { paddingVertical: SPACING.sm },
}));
