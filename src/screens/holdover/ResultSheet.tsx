import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoteList } from '../../components/NoteList';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { formatAircraftConfiguration } from '../../services/aircraft/aircraft';
import {
  selectCalculatorDataset,
  selectConditionsInput,
} from '../../services/conditions/conditionsSelectors';
import { SNOW_RATE_UNIT } from '../../services/conditions/snowRate';
import { formatSeason } from '../../services/dataset/edition';
import { formatFluid, getBrandName } from '../../services/fluids/fluidSelection';
import { formatConditions } from '../../services/holdover/formatHoldover';
import { selectCalculation, type CompleteCalculation } from '../../services/holdover/holdoverSelectors';
import { getResultNotes } from '../../services/holdover/notes/getResultNotes';
import { formatTemperatureBand } from '../../services/holdover/temperature';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation, type RootScreenProps } from '../navigation/routes';
import { OutdatedSeasonBanner } from '../shared/OutdatedSeasonBanner';
import { useIsSeasonUnlocked } from '../shared/useIsSeasonUnlocked';
import { ResultSummary } from './ResultSummary';
import { WorseCases } from './WorseCases';

function ResultDetail({ calculation }: { calculation: CompleteCalculation }): ReactElement {
  const navigation = useRootNavigation();
  const dataset = useAppSelector(selectCalculatorDataset);
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const snowRate = useAppSelector((state) => selectConditionsInput(state, 'calculator').snowRate);
  const { authority, edition } = dataset;
  const isUnlocked = useIsSeasonUnlocked(edition.season);
  const { query, result } = calculation;
  const { notes, cautions } = getResultNotes(query, result);

  return (
    <>
      <OutdatedSeasonBanner edition={edition} />
      <Card>
        <ResultSummary calculation={calculation} isUnlocked={isUnlocked} />
      </Card>
      {result.kind !== 'noHoldover' && (
        <>
          <ListGroup>
            <ListRow
              icon="table"
              title={`Open Table ${result.source.table}`}
              subtitle={`Temperature band: ${formatTemperatureBand(result.band)}`}
              onPress={() =>
                navigation.navigate('TableViewer', { authority, table: result.source.table, query })
              }
            />
          </ListGroup>
          <WorseCases />
        </>
      )}
      <ListGroup title="Assumptions">
        <DetailRow label="Weather" value={formatConditions(query, unit)} />
        {snowRate !== null && (
          <DetailRow label="Measured snow rate" value={`${snowRate} ${SNOW_RATE_UNIT}`} />
        )}
        <DetailRow label="Fluid" value={formatFluid(query, getBrandName(dataset, query.fluidId))} />
        <DetailRow label="Aircraft" value={formatAircraftConfiguration(query)} />
        <DetailRow
          label="Authority"
          value={authority === 'EASA' ? 'EASA, using the FAA tables' : authority}
        />
        <DetailRow label="Guidelines" value={`${formatSeason(edition.season)} · ${edition.version}`} />
      </ListGroup>
      <NoteList title={authority === 'TC' ? 'Notes from the FAA' : 'Notes'} notes={notes} />
      <NoteList title={authority === 'TC' ? 'Cautions from the FAA' : 'Cautions'} notes={cautions} />
    </>
  );
}

export function ResultSheet({ navigation }: RootScreenProps<'ResultSheet'>): ReactElement {
  const calculation = useAppSelector(selectCalculation);
  return (
    <Sheet title="Result and notes" onClose={navigation.goBack}>
      <ScrollContent>
        {calculation.kind === 'complete' ? (
          <ResultDetail calculation={calculation} />
        ) : (
          <EmptyState
            icon="history"
            title="The conditions were cleared"
            message="They were not used for an hour. Close this and enter the current weather."
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
