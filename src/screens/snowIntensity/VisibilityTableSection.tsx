import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InlineNotice } from '../../components/InlineNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../components/theme/tokens';
import { useLayout } from '../../components/useLayout';
import type { Dataset } from '../../services/dataset/createDataset';
import type { VisibilityRow } from '../../services/dataset/datasetFile';
import { getProvenanceLimits } from '../../services/dataset/edition';
import { LIGHTINGS, type VisibilityUnit } from '../../services/dataset/vocabulary';
import { VisibilityGrid } from './VisibilityGrid';

interface VisibilityTableSectionProps {
  dataset: Dataset;
  unit: VisibilityUnit;
  highlightedCell: VisibilityRow | null;
}

export function VisibilityTableSection({
  dataset,
  unit,
  highlightedCell,
}: VisibilityTableSectionProps): ReactElement {
  const { isTablet, hasLargeText } = useLayout();
  const { visibilityTable: table, edition, authority } = dataset;
  const gridProps = { table, unit, highlightedCell };
  const fitsAllColumns = isTablet || !hasLargeText;

  return (
    <>
      <SectionLabel
        style={styles.title}
      >{`${edition.publisher} Table ${table.table} · page ${table.page}`}</SectionLabel>
      {getProvenanceLimits(authority, false).map((limit) => (
        <InlineNotice key={limit} tone="neutral" message={limit} />
      ))}
      {fitsAllColumns ? (
        <VisibilityGrid lightings={LIGHTINGS} {...gridProps} />
      ) : (
        LIGHTINGS.map((lighting) => <VisibilityGrid key={lighting} lightings={[lighting]} {...gridProps} />)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
