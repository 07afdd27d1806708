import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { InlineNotice } from '../../../components/InlineNotice';
import { Screen } from '../../../components/Screen';
import { CONTENT_STYLES } from '../../../components/theme/contentStyles';
import { SPACING } from '../../../components/theme/tokens';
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
      {/* Outside the scrolling content, because the scroll to a highlighted cell would hide them. */}
      <View style={[CONTENT_STYLES.footer, styles.limits]}>
        <OutdatedSeasonBanner edition={edition} />
        {getProvenanceLimits(authority, page.hasDegreeSpecificGrid).map((limit) => (
          <Card key={limit}>
            <InlineNotice tone="neutral" message={limit} />
          </Card>
        ))}
      </View>
      <AutoScrollContent targetBottom={highlightBottom}>
        <TitleCard
          icon={KIND_ICONS.table}
          title={page.title}
          subtitle={[FLAP_LABELS[page.flaps], page.manufacturer].filter(Boolean).join(' · ')}
        >
          {query && hasHighlight && (
            <InlineNotice tone="info" message={`Highlighted: ${formatConditions(query, unit)}`} />
          )}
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

const styles = StyleSheet.create({
  limits: { paddingTop: 0, paddingBottom: SPACING.sm },
});
