import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../components/theme/tokens';
import { useLayout } from '../../../components/useLayout';
import { getSectionLabel, type RunwaySection } from '../../../services/runwayReport/readout/describeRunway';
import { CONDITION_CODE_COLORS } from '../conditionCodeColors';
import { useRowStyles } from './useRowStyles';

interface SectionProps {
  section: RunwaySection;
  label: string;
}

function Assessment({ section: { conditionCode, assessment } }: Pick<SectionProps, 'section'>): ReactElement {
  return (
    <AppText
      variant="bodyStrong"
      color={conditionCode === null ? 'textSecondary' : CONDITION_CODE_COLORS[conditionCode]}
      isCentered
    >
      {assessment}
    </AppText>
  );
}

function SectionRow({ section, label }: SectionProps): ReactElement {
  const rowStyles = useRowStyles();
  return (
    <View accessible style={rowStyles.divided}>
      <View style={rowStyles.spread}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <Assessment section={section} />
      </View>
      {section.contaminants.map(({ name, details }, index) => (
        <View key={index} style={styles.contaminant}>
          <AppText variant="bodyStrong" style={rowStyles.fitted}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={rowStyles.fitted}>
            {details}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function SectionColumn({ section, label }: SectionProps): ReactElement {
  return (
    <View accessible style={styles.column}>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
      <Assessment section={section} />
      {section.contaminants.map(({ name, details }, index) => (
        <View key={index}>
          <AppText variant="heading" isCentered>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {details}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One row per third on a phone. A tablet has room to put each third below its part of the diagram. */
export function RunwaySections({ sections }: { sections: RunwaySection[] }): ReactElement {
  const { isTablet } = useLayout();
  const Section = isTablet ? SectionColumn : SectionRow;
  return (
    <View style={isTablet ? styles.columns : styles.rows}>
      {sections.map((section, index) => (
        <Section key={index} section={section} label={getSectionLabel(index, sections.length)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  contaminant: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  columns: { flexDirection: 'row', paddingHorizontal: SPACING.xl + SPACING.xs, paddingBottom: SPACING.xs },
  column: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
