import { selectCurrentAircraft } from '../../services/aircraft/aircraftSlice';
import { selectSubscriptionSeason } from '../../services/billing/billingSelectors';
import { formatSubscriptionStatus } from '../../services/billing/subscriptionStatus';
import { selectDataset } from '../../services/dataset/datasetSelectors';
import { formatSeason, isSeasonOutdated } from '../../services/dataset/edition';
import { summarizeAlertSignals, summarizeOperator, summarizeUnits } from '../../services/settings/summaries';
import { useAppSelector } from '../../services/store/hooks';
import { useClockValue } from '../shared/useClockValue';
import { useIsSeasonUnlocked } from '../shared/useIsSeasonUnlocked';
import type { SettingsPageName } from './settingsRoutes';

export function usePageSummaries(): Record<SettingsPageName, string> {
  const settings = useAppSelector((state) => state.settings);
  const aircraftName = useAppSelector((state) => selectCurrentAircraft(state)?.name);
  const edition = useAppSelector((state) => selectDataset(state, state.settings.authority).edition);
  const entitlement = useAppSelector((state) => state.billing.entitlement);
  const isUnlocked = useIsSeasonUnlocked(useAppSelector(selectSubscriptionSeason));
  const isOutdated = useClockValue((nowMs) => isSeasonOutdated(edition, nowMs));

  return {
    operator: summarizeOperator(settings),
    guidelines: `${formatSeason(edition.season)} · ${isOutdated ? 'outdated' : edition.version}`,
    aircraft: aircraftName ?? 'None chosen',
    alerts: summarizeAlertSignals(settings),
    units: summarizeUnits(settings),
    subscription: formatSubscriptionStatus(entitlement, isUnlocked),
    about: 'Disclaimer, sources, licences',
  };
}
