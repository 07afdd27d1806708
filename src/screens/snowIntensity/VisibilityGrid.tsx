import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { useLayout } from '../../components/useLayout';
import { useSelectionStyle } from '../../components/useSelectionStyle';
import type { VisibilityRow, VisibilityTable } from '../../services/dataset/datasetFile';
import { LIGHTINGS, type Lighting, type VisibilityUnit } from '../../services/dataset/vocabulary';
import { formatTemperatureBand } from '../../services/holdover/temperature';
import { createVisibilityGrid, getVisibilityBands } from '../../services/holdover/visibilityGrid';
import { formatVisibility } from '../../services/holdover/visibilityRange';
import { INTENSITY_LABELS } from '../../services/holdover/weatherLabels';

interface VisibilityGridProps {
  table: VisibilityTable;
  unit: VisibilityUnit;
  /** Limits the grid to the columns of one lighting. */
  lighting?: Lighting;
  highlightedCell: VisibilityRow | null;
}

export function VisibilityGrid({
  table,
  unit,
  lighting,
  highlightedCell,
}: VisibilityGridProps): ReactElement {
  const styles = useStyles();
  const getSelectionStyle = useSelectionStyle();
  const { isTablet } = useLayout();
  const textVariant = isTablet ? 'body' : 'small';
  const lightings = lighting ? [lighting] : LIGHTINGS;
  const bands = getVisibilityBands(table);

  return (
    <View style={[styles.grid, isTablet && styles.tabletGrid]}>
      <View aria-hidden style={styles.header}>
        <AppText variant={textVariant} color="textSecondary" style={styles.limit}>
          Visibility
        </AppText>
        {lightings.map((columnLighting) => (
          <View key={columnLighting} style={{ flex: bands.length }}>
            <AppText variant="label" isCentered style={styles.lighting}>
              {columnLighting}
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
      {createVisibilityGrid(table, lightings, unit).map(({ limit, isOpenEnded, cells }) => {
        const limitText = `${isOpenEnded ? '>' : '≤'}\u00a0${formatVisibility(limit)}`;
        return (
          <View key={limitText} style={styles.row}>
            <AppText
              aria-hidden
              variant={textVariant}
              color={cells.some((cell) => cell === highlightedCell) ? 'primary' : 'textSecondary'}
              style={styles.limit}
            >
              {limitText}
            </AppText>
            {cells.map((cell) => {
              const isHighlighted = cell === highlightedCell;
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
      })}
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
