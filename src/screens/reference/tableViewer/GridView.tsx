import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SectionLabel } from '../../../components/SectionLabel';
import { getGridRows, type TableGrid } from '../../../services/reference/tables/tableGrid';
import { GridCellView } from './GridCellView';
import { getGridLayout, getHeightBelowHighlight, getHighlightScrollOffset } from './gridLayout';
import { GridRowHeaders } from './GridRowHeaders';
import { useGridStyles } from './gridStyles';
import { GridText } from './GridText';

interface GridColumnsProps {
  grid: TableGrid;
  isUnlocked: boolean;
  rowHeight: number;
}

interface GridViewProps {
  grid: TableGrid;
  isUnlocked: boolean;
  /** Receives the lower edge of the highlighted row, as an offset in the parent view. */
  onHighlightLayout: (bottom: number) => void;
}

/** The columns share their parent's width, so measuring that width renders no cell again. */
function GridColumns({ grid, isUnlocked, rowHeight }: GridColumnsProps): ReactElement {
  const styles = useGridStyles();
  const allRows = getGridRows(grid);
  return (
    <>
      <View aria-hidden style={styles.headerRow}>
        {grid.columnLabels.map((columnLabel, columnIndex) => (
          <GridText
            key={columnLabel}
            color={allRows.some((row) => row.cells[columnIndex]?.isHighlighted) ? 'primary' : 'text'}
            isCentered
            style={styles.columnLabel}
          >
            {columnLabel}
          </GridText>
        ))}
      </View>
      {grid.rowGroups.map(({ label, rows }) => (
        <View key={label} style={[styles.rowGroup, { height: rows.length * rowHeight }]}>
          {rows.map(({ mixture, cells }) => (
            <View key={mixture ?? label} style={styles.row}>
              {grid.columnLabels.map((columnLabel, columnIndex) => (
                <GridCellView
                  key={columnLabel}
                  cell={cells[columnIndex] ?? null}
                  positionLabel={[label, mixture, columnLabel].filter(Boolean).join(', ')}
                  timeFormat={grid.timeFormat}
                  isUnlocked={isUnlocked}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

export function GridView({ grid, isUnlocked, onHighlightLayout }: GridViewProps): ReactElement {
  const styles = useGridStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const layout = getGridLayout(grid, measuredWidth ?? windowWidth, fontScale);
  const scrollOffset = getHighlightScrollOffset(grid, layout);

  useEffect(() => {
    if (measuredWidth !== null) scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [measuredWidth, scrollOffset]);

  function handleLayout(event: LayoutChangeEvent): void {
    const { y, width, height } = event.nativeEvent.layout;
    const heightBelowHighlight = getHeightBelowHighlight(grid, layout);
    setMeasuredWidth(width);
    if (heightBelowHighlight !== null) onHighlightLayout(y + height - heightBelowHighlight);
  }

  return (
    <View onLayout={handleLayout}>
      <View style={styles.caption}>
        <SectionLabel>{grid.title}</SectionLabel>
        {layout.visibleColumnCount < grid.columnLabels.length && (
          <AppText aria-hidden variant="small" color="textSecondary">
            Swipe sideways
          </AppText>
        )}
      </View>
      <View style={styles.frame}>
        <GridRowHeaders grid={grid} layout={layout} />
        <ScrollView ref={scrollViewRef} horizontal bounces={false}>
          <View style={{ width: layout.cellWidth * grid.columnLabels.length }}>
            <GridColumns grid={grid} isUnlocked={isUnlocked} rowHeight={layout.rowHeight} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
