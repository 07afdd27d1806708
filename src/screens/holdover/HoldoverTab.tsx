import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLayout } from '../../components/useLayout';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import { formatSeason, formatSeasonYears } from '../../services/dataset/edition';
import type { Authority } from '../../services/dataset/vocabulary';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { AUTHORITY_SEGMENTS } from '../shared/segments';
import { CalculatorInputs } from './CalculatorInputs';
import { FluidOverview } from './FluidOverview';
import { ResultDock } from './ResultDock';
import { WorseCases } from './WorseCases';

/** The short form leaves room for the authority control on the same row. */
function formatSubtitle(authority: Authority, season: string, isShort: boolean): string {
  const years = formatSeasonYears(season);
  if (authority === 'EASA') return isShort ? `FAA ${years}` : `FAA tables ${years}`;
  return isShort ? years : formatSeason(season);
}

export function HoldoverTab(): ReactElement {
  const dispatch = useAppDispatch();
  const { isTablet, hasTwoPanes, hasLargeText } = useLayout();
  const { authority, edition } = useAppSelector(selectCalculatorDataset);
  const [requiredTimeText, setRequiredTimeText] = useState('');

  const authorityControl = (
    <SegmentedControl
      accessibilityLabel="Authority"
      segments={AUTHORITY_SEGMENTS}
      value={authority}
      onChange={(value) => dispatch(changeConditions('calculator', { authority: value }))}
      style={styles.authority}
    />
  );

  return (
    <Screen
      title="Holdover"
      subtitle={formatSubtitle(authority, edition.season, hasLargeText && !isTablet)}
      actions={authorityControl}
    >
      {isTablet ? (
        <Panes
          primaryFraction={hasTwoPanes ? 0.42 : 0.5}
          primary={
            <ScrollContent>
              <CalculatorInputs />
              {!hasTwoPanes && <WorseCases />}
            </ScrollContent>
          }
          secondary={
            <>
              <FluidOverview requiredTimeText={requiredTimeText} onChangeRequiredTime={setRequiredTimeText} />
              {hasTwoPanes && <ResultDock />}
            </>
          }
        />
      ) : (
        <FluidOverview
          requiredTimeText={requiredTimeText}
          onChangeRequiredTime={setRequiredTimeText}
          leadingContent={<CalculatorInputs />}
        />
      )}
      {!hasTwoPanes && <ResultDock />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  authority: { minWidth: 180 },
});
