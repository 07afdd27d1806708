import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { InputBox } from '../../components/InputBox';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../components/theme/tokens';
import { selectResolvedConditions } from '../../services/conditions/conditionsSelectors';
import { parseRequiredMinutes } from '../../services/holdover/fluidOverview';
import { formatConditions } from '../../services/holdover/formatHoldover';
import { selectSufficientBrandCount } from '../../services/holdover/overviewSelectors';
import { useAppSelector } from '../../services/store/hooks';

interface OverviewHeaderProps {
  isUnlocked: boolean;
  requiredTimeText: string;
  onChangeRequiredTime: (text: string) => void;
}

function ConditionsSummary(): ReactElement {
  const summary = useAppSelector((state) => {
    const resolved = selectResolvedConditions(state, 'calculator');
    return resolved.kind === 'complete'
      ? formatConditions(resolved.conditions, state.settings.temperatureUnit)
      : 'Times follow the conditions';
  });
  return (
    <AppText variant="caption" color="textSecondary">
      {summary}
    </AppText>
  );
}

function RequiredTimeStatus({ text }: { text: string }): ReactElement {
  const requiredMinutes = parseRequiredMinutes(text);
  const brandCount = useAppSelector((state) =>
    requiredMinutes === null ? null : selectSufficientBrandCount(state, requiredMinutes),
  );

  if (requiredMinutes === null)
    return <InlineNotice tone="error" message="Enter whole minutes, such as 45." />;
  if (brandCount === null)
    return <InlineNotice tone="neutral" message="Set the conditions to compare the fluids." />;
  if (brandCount === 0)
    return <InlineNotice tone="warning" message={`No fluid gives at least ${requiredMinutes} min.`} />;
  return (
    <InlineNotice
      tone="success"
      message={`${brandCount === 1 ? '1 brand gives' : `${brandCount} brands give`} at least ${requiredMinutes} min.`}
    />
  );
}

export function OverviewHeader({
  isUnlocked,
  requiredTimeText,
  onChangeRequiredTime,
}: OverviewHeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <SectionLabel>All fluids</SectionLabel>
        <ConditionsSummary />
      </View>
      {isUnlocked && (
        <Card style={styles.card}>
          <View style={styles.inputRow}>
            <AppText aria-hidden variant="bodyStrong" style={styles.inputLabel}>
              Need at least
            </AppText>
            <View style={styles.input}>
              <InputBox
                aria-label="Need at least, in minutes"
                keyboardType="number-pad"
                returnKeyType="done"
                placeholder="– –"
                value={requiredTimeText}
                onChangeText={onChangeRequiredTime}
              />
            </View>
            <AppText aria-hidden color="textSecondary">
              min
            </AppText>
          </View>
          {requiredTimeText.trim() !== '' && <RequiredTimeStatus text={requiredTimeText} />}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  card: { paddingVertical: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inputLabel: { flex: 1 },
  input: { width: 80 },
});
