import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Footnote } from '../../../components/Footnote';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { InlineNotice } from '../../../components/InlineNotice';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatDate } from '../../../services/clock/formatTime';
import type { Dataset } from '../../../services/dataset/createDataset';
import type { Fluid } from '../../../services/dataset/datasetFile';
import { selectDataset } from '../../../services/dataset/datasetSelectors';
import { formatSeason, getProvenanceLimits } from '../../../services/dataset/edition';
import type { Authority } from '../../../services/dataset/vocabulary';
import { createBrandSelection } from '../../../services/fluids/fluidSelection';
import { setFluidSelection } from '../../../services/fluids/fluidsSlice';
import { FLUID_LIST_SOURCES } from '../../../services/holdover/notes/commonNotes';
import {
  formatExpiredTestData,
  formatGlycol,
  getFluidGuidance,
} from '../../../services/reference/fluidFacts';
import { createTableEntry } from '../../../services/reference/referenceEntries';
import { ALLOWANCE_GROUP_LABELS, listFluidTables } from '../../../services/reference/tables/tableCatalogue';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { useOpenTab } from '../../navigation/useOpenTab';
import { FavouriteButton } from '../../shared/FavouriteButton';
import { OutdatedSeasonBanner } from '../../shared/OutdatedSeasonBanner';
import { KIND_ICONS } from '../entryIcons';
import { GuidanceLists } from '../GuidanceLists';
import { useReferenceNavigation } from '../referenceRoutes';
import { useCurrentDate } from '../useCurrentDate';
import { LoutTable } from './LoutTable';
import { MissingDetail } from './MissingDetail';
import { TitleCard } from './TitleCard';

interface FluidDetailProps {
  authority: Authority;
  fluidId: string;
  onBack?: () => void;
}

function UseInCalculatorButton({ fluid }: { fluid: Fluid }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const selection = useAppSelector((state) => state.fluids.selection);

  function selectFluid(): void {
    dispatch(setFluidSelection(createBrandSelection(fluid, selection)));
    openTab('HoldoverTab');
  }

  return <Button label="Use in calculator" icon="snowflake" onPress={selectFluid} />;
}

function FluidLinks({ dataset, fluid }: { dataset: Dataset; fluid: Fluid }): ReactElement {
  const navigation = useReferenceNavigation();
  const tableEntries = listFluidTables(dataset, fluid).map(createTableEntry);
  return (
    <ListGroup title="Guidelines for this fluid">
      <ListRow
        icon={KIND_ICONS.application}
        title="How to apply it"
        subtitle={`Application guidelines for Type ${fluid.type}`}
        onPress={() => navigation.navigate('ApplicationList', { fluidType: fluid.type })}
      />
      {tableEntries.map(({ id, title, subtitle }) => (
        <ListRow
          key={id}
          icon={KIND_ICONS.table}
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate('TableViewer', { authority: dataset.authority, table: id })}
        />
      ))}
    </ListGroup>
  );
}

export function FluidDetail({ authority, fluidId, onBack }: FluidDetailProps): ReactElement {
  const dataset = useAppSelector((state) => selectDataset(state, authority));
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const currentDate = useCurrentDate();
  const fluid = dataset.fluidsById.get(fluidId);
  if (!fluid) return <MissingDetail title="Fluid" onBack={onBack} />;

  const { edition } = dataset;
  const { testExpiryDate, allowanceGroup } = fluid;
  const expiryText = formatExpiredTestData(fluid, currentDate);
  const source = FLUID_LIST_SOURCES[fluid.type];
  return (
    <Screen
      title={`Type ${fluid.type} fluid`}
      subtitle={`${edition.publisher} · ${formatSeason(edition.season)}`}
      onBack={onBack}
      actions={<FavouriteButton fluid={fluid} />}
      footer={<UseInCalculatorButton fluid={fluid} />}
    >
      <ScrollContent>
        <OutdatedSeasonBanner edition={edition} />
        <TitleCard icon={KIND_ICONS.fluid} title={fluid.name} subtitle={fluid.manufacturer}>
          {getProvenanceLimits(authority, false).map((limit) => (
            <InlineNotice key={limit} tone="neutral" message={limit} />
          ))}
        </TitleCard>
        {expiryText && (
          <Banner
            tone="warning"
            title={expiryText}
            message="A fluid stays listed for four years after that date (Tables p. 87). Ask the maker for its current status."
          />
        )}
        <ListGroup>
          <DetailRow label="Glycol" value={formatGlycol(fluid)} />
          <DetailRow
            label="Test expiry"
            value={testExpiryDate ? formatDate(testExpiryDate) : 'No date given'}
          />
          <DetailRow
            label="Allowance times"
            value={allowanceGroup ? `Validated, ${ALLOWANCE_GROUP_LABELS[allowanceGroup]}` : 'Not validated'}
          />
        </ListGroup>
        <LoutTable listings={fluid.listings} unit={unit} />
        <Footnote>{`From FAA Table ${source.table}, ${source.pages}, and Table 53, p. 67.`}</Footnote>
        <FluidLinks dataset={dataset} fluid={fluid} />
        <GuidanceLists guidance={getFluidGuidance(fluid)} authority={authority} />
      </ScrollContent>
    </Screen>
  );
}
