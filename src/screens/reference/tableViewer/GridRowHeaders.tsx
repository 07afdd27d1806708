import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../../components/theme/tokens';
import type { GridRow, TableGrid } from '../../../services/reference/tables/tableGrid';
import type { GridLayout } from './gridLayout';
import { useGridStyles } from './gridStyles';
import { GridText } from './GridText';

const AXIS_LABELS: Record<TableGrid['rowAxis'], string> = { temperature: 'Outside air', weather: 'Weather' };

function getHeaderColor(rows: GridRow[]): ColorName {
  return rows.some((row) => row.cells.some((cell) => cell?.isHighlighted)) ? 'primary' : 'text';
}

/** The fixed first column. Screen readers skip it, because each cell's label repeats its headers. */
export function GridRowHeaders({ grid, layout }: { grid: TableGrid; layout: GridLayout }): ReactElement {
  const styles = useGridStyles();
  const { labelWidth, mixtureWidth, rowHeight } = layout;
  return (
    <View aria-hidden style={[styles.fixedColumn, { width: labelWidth + mixtureWidth }]}>
      <View style={[styles.headerRow, styles.corner]}>
        <GridText color="textSecondary" style={styles.rowLabel}>
          {AXIS_LABELS[grid.rowAxis]}
        </GridText>
        {mixtureWidth > 0 && (
          <GridText color="textSecondary" style={{ width: mixtureWidth }}>
            Mix
          </GridText>
        )}
      </View>
      {grid.rowGroups.map(({ label, rows }) => (
        <View key={label} style={[styles.rowGroup, styles.rowHeader, { height: rows.length * rowHeight }]}>
          <GridText color={getHeaderColor(rows)} style={styles.rowLabel}>
            {label}
          </GridText>
          {mixtureWidth > 0 && (
            <View style={[styles.mixtures, { width: mixtureWidth }]}>
              {rows.map((row) => (
                <GridText key={row.mixture} color={getHeaderColor([row])}>
                  {row.mixture}
                </GridText>
              ))}
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
