import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useSelectionStyle } from '../../../components/useSelectionStyle';
import { formatFluid } from '../../../services/fluids/fluidSelection';
import { formatWeather } from '../../../services/holdover/weatherLabels';
import { useServices } from '../../../services/store/hooks';
import { getLatestLookup, type Session } from '../../../services/timer/session';
import {
  formatSessionStart,
  getSessionOutcome,
  listFlightIdentifiers,
  OUTCOME_LABELS,
} from '../../../services/timer/sessionText';

interface LogRowProps {
  session: Session;
  isSelected: boolean;
  onSelect: (sessionId: string) => void;
}

export function LogRow({ session, isSelected, onSelect }: LogRowProps): ReactElement {
  const { clock } = useServices();
  const getSelectionStyle = useSelectionStyle();
  const outcome = getSessionOutcome(session, clock.getNowMs());
  const start = formatSessionStart(session);
  const flight = [session.aircraft.name, ...listFlightIdentifiers(session)].join(' · ');
  const treatment = `${formatFluid(session.fluid, session.brandName)} · ${formatWeather(getLatestLookup(session).conditions)}`;

  return (
    <Touchable
      aria-label={[start, OUTCOME_LABELS[outcome], flight, treatment].join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(session.id)}
      style={[styles.row, getSelectionStyle(isSelected)]}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{start}</AppText>
        <Badge label={OUTCOME_LABELS[outcome]} tone={outcome === 'withinTime' ? 'success' : 'error'} />
      </View>
      <AppText variant="caption">{flight}</AppText>
      <AppText variant="caption" color="textSecondary">
        {treatment}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
