import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../../components/theme/useTheme';
import { formatMinuteRange, formatTimeRange, MASKED_TIME } from '../../../services/holdover/formatHoldover';
import type { GridCell, TableGrid } from '../../../services/reference/tables/tableGrid';
import { GridText } from './GridText';

interface GridCellViewProps {
  cell: GridCell | null;
  /** The cell's row and column headers, for screen readers. */
  positionLabel: string;
  timeFormat: TableGrid['timeFormat'];
  isUnlocked: boolean;
}

function describeCell(cell: GridCell | null, isUnlocked: boolean): string {
  if (!cell) return 'no time';
  const time = isUnlocked ? formatMinuteRange(cell) : 'hidden';
  return [time, cell.restriction, cell.isHighlighted && 'your result'].filter(Boolean).join(', ');
}

function formatCell({ cell, timeFormat, isUnlocked }: GridCellViewProps): string {
  if (!cell) return '–';
  if (!isUnlocked) return MASKED_TIME;
  return timeFormat === 'minutes' ? formatMinuteRange(cell) : formatTimeRange(cell);
}

export function GridCellView(props: GridCellViewProps): ReactElement {
  const { cell, positionLabel, isUnlocked } = props;
  const styles = useStyles();
  const isHighlighted = cell?.isHighlighted ?? false;
  const plainColor = cell && isUnlocked ? 'text' : 'textSecondary';
  return (
    <View
      accessible
      aria-label={`${positionLabel}: ${describeCell(cell, isUnlocked)}`}
      style={[styles.cell, isHighlighted && styles.highlighted]}
    >
      <GridText
        variant={isHighlighted ? 'captionStrong' : 'caption'}
        color={isHighlighted ? 'onPrimary' : plainColor}
        isNumeric
      >
        {formatCell(props)}
      </GridText>
      {cell?.restriction ? (
        <GridText color={isHighlighted ? 'onPrimary' : 'textSecondary'}>{cell.restriction}</GridText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
  highlighted: { borderLeftColor: colors.primary, backgroundColor: colors.primary },
}));
