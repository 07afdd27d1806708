import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { SPACING } from '../../components/theme/tokens';
import { useLayout } from '../../components/useLayout';
import { WEATHER_ICONS } from '../../components/weatherIcons';
import { formatTemperature } from '../../services/holdover/temperature';
import type { MetarReport } from '../../services/metar/decodeMetar';
import { getMetarCautions } from '../../services/metar/getMetarCautions';
import type { MetarOutcome } from '../../services/metar/suggestConditions';
import { useAppSelector } from '../../services/store/hooks';
import { useAnnouncement } from '../shared/useAnnouncement';
import { CAUTION_TEXTS, describeOutcome } from './outcomeTexts';

/** The longest title that fits on one line of a small phone in the `title` variant. */
const MAX_LARGE_TITLE_LENGTH = 15;

function getOutcomeIcon(outcome: MetarOutcome): IconName {
  if (outcome.kind === 'conditions') return WEATHER_ICONS[outcome.conditions.weather];
  return outcome.kind === 'lightingRequired' ? WEATHER_ICONS[outcome.weather] : 'thermometer';
}

export function OutcomeCard({
  report,
  outcome,
}: {
  report: MetarReport;
  outcome: MetarOutcome;
}): ReactElement {
  const { hasLargeText } = useLayout();
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const { title, message } = describeOutcome(outcome, report, unit);
  useAnnouncement(title);
  if (outcome.kind === 'blocked') return <Banner tone="error" title={title} message={message} />;

  const titleVariant = hasLargeText || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Card>
      <View accessible style={styles.summary}>
        <View style={styles.titleRow}>
          {!hasLargeText && <Icon name={getOutcomeIcon(outcome)} size={24} color="textSecondary" />}
          <AppText variant={titleVariant} style={styles.title}>
            {title}
          </AppText>
          {report.temperatureC !== null && (
            <AppText variant={titleVariant}>{formatTemperature(report.temperatureC, unit)}</AppText>
          )}
        </View>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {getMetarCautions(report, outcome).map((caution) => (
        <InlineNotice
          key={caution}
          tone={caution === 'takeOffNotApproved' ? 'error' : 'warning'}
          message={CAUTION_TEXTS[caution]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
