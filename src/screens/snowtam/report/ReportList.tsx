import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { CONTENT_STYLES } from '../../../components/theme/contentStyles';
import { SPACING } from '../../../components/theme/tokens';
import { VirtualList } from '../../../components/VirtualList';
import { getDecodeResult } from '../../../services/runwayReport/history/getDecodeResult';
import type { SavedDecode } from '../../../services/runwayReport/history/savedDecode';
import { useRootNavigation } from '../../navigation/routes';
import { RemarkRow } from './RemarkRow';
import { createReportRows, filterRowsByAerodrome, type ReportRow } from './reportRows';
import { ReportSummary } from './ReportSummary';
import { RunwayCard } from './RunwayCard';

const MIN_REPORT_COUNT_FOR_SEARCH = 3;

function RowContent({ row }: { row: ReportRow }): ReactElement {
  switch (row.kind) {
    case 'summary':
      return (
        <ReportSummary
          report={row.report}
          isSuperseded={row.isSuperseded}
          showsAerodrome={row.showsAerodrome}
        />
      );
    case 'runway':
      return (
        <RunwayCard
          runwayKey={row.key}
          runway={row.runway}
          report={row.report}
          showsAerodrome={row.showsAerodrome}
        />
      );
    case 'remarks':
      return (
        <Card title={row.title}>
          {row.remarks.map((remark, index) => (
            <RemarkRow key={index} remark={remark} />
          ))}
        </Card>
      );
    case 'text':
      return (
        <Card title={row.title}>
          <AppText selectable variant="mono" color="textSecondary">
            {row.text}
          </AppText>
        </Card>
      );
  }
}

function renderRow({ item }: { item: ReportRow }): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent row={item} />
    </View>
  );
}

function MatrixLink(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="table"
        title="What the codes mean"
        subtitle="Runway condition assessment matrix"
        onPress={() => navigation.navigate('RunwayMatrix')}
      />
    </ListGroup>
  );
}

export function ReportList({ decode }: { decode: SavedDecode }): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const result = getDecodeResult(decode.rawText, decode.savedAt);
  const rows = useMemo(() => createReportRows(result), [result]);
  const aerodromeQuery = searchQuery.trim().toUpperCase();

  return (
    <>
      {result.reports.length >= MIN_REPORT_COUNT_FOR_SEARCH && (
        <View style={[CONTENT_STYLES.footer, styles.search]}>
          <SearchField placeholder="Find an aerodrome" value={searchQuery} onChangeText={setSearchQuery} />
        </View>
      )}
      <VirtualList
        scrollResetKey={aerodromeQuery}
        data={aerodromeQuery ? filterRowsByAerodrome(rows, aerodromeQuery) : rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        initialNumToRender={3}
        ListHeaderComponent={
          result.otherText.length > 0 && !aerodromeQuery ? (
            <Banner tone="warning" message="Undecoded text is shown at the end." style={styles.row} />
          ) : null
        }
        ListFooterComponent={decode.summary.lowestCode === null || aerodromeQuery ? null : <MatrixLink />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No matching aerodrome"
            message="Search by its code, such as ENGM."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: 0, paddingBottom: SPACING.sm },
  row: { marginBottom: SPACING.sm },
});
