import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { DARK_THEME, RADIUS, SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { getSectionLabel, type RunwaySection } from '../../../services/runwayReport/readout/describeRunway';
import { useRootNavigation } from '../../navigation/routes';
import { getConditionCodeFill } from '../conditionCodeColors';

const THRESHOLD_STRIPE_COUNT = 6;
const ASPHALT_COLOR = DARK_THEME.colors.surfaceVariant;
const MARKING_COLOR = DARK_THEME.colors.text;

function Threshold(): ReactElement {
  return (
    <View style={styles.threshold}>
      {Array.from({ length: THRESHOLD_STRIPE_COUNT }, (_, index) => (
        <View key={index} style={styles.stripe} />
      ))}
    </View>
  );
}

function SectionBlock({ section, label }: { section: RunwaySection; label: string }): ReactElement {
  const navigation = useRootNavigation();
  const { conditionCode, assessment, contaminants } = section;
  const { fill, onFill } = getConditionCodeFill(conditionCode);
  const blockStyle = [styles.block, { backgroundColor: fill }];

  if (conditionCode === null) {
    return (
      <View aria-hidden style={blockStyle}>
        <AppText
          variant="small"
          isCentered
          numberOfLines={3}
          maxFontSizeMultiplier={1}
          style={{ color: onFill }}
        >
          {contaminants.map(({ name }) => name).join(' + ')}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, code ${conditionCode}, ${assessment}`}
      accessibilityHint="Opens the runway condition assessment matrix"
      onPress={() => navigation.navigate('RunwayMatrix', { conditionCode })}
      style={blockStyle}
    >
      <AppText variant="figure" style={{ color: onFill }}>
        {conditionCode}
      </AppText>
    </Touchable>
  );
}

/** The runway from above, with the direction of travel from left to right. */
export function RunwayDiagram({ sections }: { sections: RunwaySection[] }): ReactElement {
  const isDirectional = sections.length > 1;
  return (
    <View style={styles.runway}>
      <Threshold />
      <View style={styles.blocks}>
        {sections.map((section, index) => (
          <SectionBlock key={index} section={section} label={getSectionLabel(index, sections.length)} />
        ))}
      </View>
      {isDirectional ? <Icon name="chevron-right" size={16} tint={MARKING_COLOR} /> : <Threshold />}
    </View>
  );
}

const styles = StyleSheet.create({
  runway: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: ASPHALT_COLOR,
  },
  threshold: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: SPACING.lg,
  },
  stripe: { width: SPACING.md, height: SPACING.xs, backgroundColor: MARKING_COLOR },
  blocks: { flex: 1, flexDirection: 'row', gap: SPACING.xs / 2 },
  block: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.primary,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
  },
});
