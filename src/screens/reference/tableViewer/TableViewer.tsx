import { useMemo, useState, type ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { InlineNotice } from '../../../components/InlineNotice';
import { Screen } from '../../../components/Screen';
import { FLAP_LABELS } from '../../../services/aircraft/aircraft';
import { selectDataset } from '../../../services/dataset/datasetSelectors';
import { formatSeason, getProvenanceLimits } from '../../../services/dataset/edition';
import { formatConditions } from '../../../services/holdover/formatHoldover';
import { getTablePage } from '../../../services/reference/tables/getTablePage';
import { findHighlightPosition } from '../../../services/reference/tables/tableGrid';
import { useAppSelector } from '../../../services/store/hooks';
import { useRootNavigation, type RootParamList } from '../../navigation/routes';
import { OutdatedSeasonBanner } from '../../shared/OutdatedSeasonBanner';
import { useIsSeasonUnlocked } from '../../shared/useIsSeasonUnlocked';
import { AutoScrollContent } from '../AutoScrollContent';
import { MissingDetail } from '../details/MissingDetail';
import { TitleCard } from '../details/TitleCard';
import { KIND_ICONS } from '../entryIcons';
import { GuidanceLists } from '../GuidanceLists';
import { GridView } from './GridView';

type TableViewerProps = RootParamList['TableViewer'] & {
  /** Omitted in a tablet's detail pane, which offers the full screen instead. */
  onBack?: () => void;
};

export function TableViewer({ authority, table, query, onBack }: TableViewerProps): ReactElement {
  const navigation = useRootNavigation();
  const dataset = useAppSelector((state) => selectDataset(state, authority));
  const unit = useAppSelector((state) => state.settings.temperatureUnit);
  const isDegreeSpecificAllowed = useAppSelector((state) => state.settings.isDegreeSpecificAllowed);
  const { edition } = dataset;
  const isUnlocked = useIsSeasonUnlocked(edition.season);
  const [highlightBottom, setHighlightBottom] = useState<number | null>(null);
  const page = useMemo(
    () => getTablePage(dataset, { table, query, isDegreeSpecificAllowed }),
    [dataset, table, query, isDegreeSpecificAllowed],
  );
  if (!page) return <MissingDetail title={`Table ${table}`} onBack={onBack} />;

  const hasHighlight = page.grids.some((grid) => findHighlightPosition(grid) !== null);
  const fullScreenButton = (
    <IconButton
      icon="arrow-expand"
      accessibilityLabel="Open full screen"
      onPress={() => navigation.navigate('TableViewer', { authority, table })}
    />
  );

  return (
    <Screen
      title={`Table ${table}`}
      subtitle={`${edition.publisher} · ${formatSeason(edition.season)} · p. ${page.page}`}
      onBack={onBack}
      actions={!onBack && fullScreenButton}
    >
      <AutoScrollContent targetBottom={highlightBottom}>
        <OutdatedSeasonBanner edition={edition} />
        <TitleCard
          icon={KIND_ICONS.table}
          title={page.title}
          subtitle={[FLAP_LABELS[page.flaps], page.manufacturer].filter(Boolean).join(' · ')}
        >
          {query && hasHighlight && (
            <InlineNotice tone="info" message={`Highlighted: ${formatConditions(query, unit)}`} />
          )}
          {getProvenanceLimits(authority, page.hasDegreeSpecificGrid).map((limit) => (
            <InlineNotice key={limit} tone="neutral" message={limit} />
          ))}
        </TitleCard>
        {!isUnlocked && (
          <Banner
            tone="info"
            icon="lock-outline"
            title="Times are hidden"
            message="They need this season’s subscription."
            action={{ label: 'Subscribe', onPress: () => navigation.navigate('Subscription') }}
          />
        )}
        {page.grids.map((grid) => (
          <GridView
            key={grid.title}
            grid={grid}
            isUnlocked={isUnlocked}
            onHighlightLayout={setHighlightBottom}
          />
        ))}
        <GuidanceLists guidance={page} authority={authority} />
      </AutoScrollContent>
    </Screen>
  );
}
