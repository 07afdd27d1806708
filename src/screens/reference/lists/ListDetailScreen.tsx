import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Panes } from '../../../components/Panes';
import { Screen } from '../../../components/Screen';
import type { ScreenHeaderProps } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { SPACING } from '../../../components/theme/tokens';
import { useLayout } from '../../../components/useLayout';
import { VirtualList } from '../../../components/VirtualList';
import type { Authority } from '../../../services/dataset/vocabulary';
import {
  getEntryKey,
  type DetailTarget,
  type ReferenceEntry,
  type SectionId,
} from '../../../services/reference/referenceEntries';
import { ReferenceDetail } from '../details/ReferenceDetail';
import { useReferenceNavigation, type ReferenceParamList } from '../referenceRoutes';
import { EntryRow } from './EntryRow';

interface ListDetailScreenProps extends ScreenHeaderProps {
  authority: Authority;
  entries: ReferenceEntry[];
  /** Chooses the content of a tablet's detail pane, given the row that was last opened. */
  resolveDetail: (openedTarget: DetailTarget | null) => DetailTarget | undefined;
  search?: ComponentProps<typeof SearchField>;
  /** Controls above the rows. They scroll with the list. */
  filters?: ReactNode;
  emptyState?: ReactElement;
  hasIcons?: boolean;
}

const SECTION_ROUTES = {
  tables: 'TableList',
  fluids: 'FluidList',
  application: 'ApplicationList',
  weather: 'WeatherList',
  terms: 'TermList',
} as const satisfies Record<SectionId, keyof ReferenceParamList>;

/** In landscape this leaves room for every column of a holdover table. */
const LIST_FRACTIONS = { landscape: 0.31, portrait: 0.44 };

/** A list whose rows open beside it on a tablet, and as a new screen on a phone. */
export function ListDetailScreen({
  authority,
  entries,
  resolveDetail,
  search,
  filters,
  emptyState,
  hasIcons = false,
  ...headerProps
}: ListDetailScreenProps): ReactElement {
  const navigation = useReferenceNavigation();
  const { isTablet, hasTwoPanes } = useLayout();
  const [openedTarget, setOpenedTarget] = useState<DetailTarget | null>(null);
  const detailTarget = isTablet ? resolveDetail(openedTarget) : undefined;
  const detailKey = detailTarget && getEntryKey(detailTarget);

  function openEntry(entry: ReferenceEntry): void {
    Keyboard.dismiss();
    if (entry.kind === 'section') {
      navigation.navigate(SECTION_ROUTES[entry.id]);
    } else if (entry.kind === 'snowIntensity') {
      navigation.navigate('SnowIntensity', { target: 'calculator' });
    } else {
      setOpenedTarget(entry);
      if (!isTablet) navigation.navigate('ReferenceDetail', { kind: entry.kind, id: entry.id, authority });
    }
  }

  const list = (
    <Screen {...headerProps}>
      {search && (
        <View style={styles.search}>
          <SearchField {...search} />
        </View>
      )}
      <VirtualList
        scrollResetKey={search?.value}
        data={entries}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={filters ? <View style={styles.filters}>{filters}</View> : null}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            isFirstInGroup={entries[index - 1]?.group !== item.group}
            isLastInGroup={entries[index + 1]?.group !== item.group}
            isSelected={getEntryKey(item) === detailKey}
            hasIcon={hasIcons}
            onOpen={openEntry}
          />
        )}
      />
    </Screen>
  );

  return (
    <Panes
      primaryFraction={hasTwoPanes ? LIST_FRACTIONS.landscape : LIST_FRACTIONS.portrait}
      primary={list}
      secondary={
        detailTarget && (
          <ReferenceDetail
            key={detailKey}
            kind={detailTarget.kind}
            id={detailTarget.id}
            authority={authority}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  filters: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
