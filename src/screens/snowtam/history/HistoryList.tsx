import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCell } from '../../../components/ListCell';
import { SectionLabel } from '../../../components/SectionLabel';
import { SPACING } from '../../../components/theme/tokens';
import { VirtualList } from '../../../components/VirtualList';
import { loadDecodeHistory } from '../../../services/runwayReport/history/decodeHistoryThunks';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { HistoryRow } from './HistoryRow';
import { HistoryStatus } from './HistoryStatus';

interface HistoryListProps {
  /** Scrolls with the list, above its title. */
  header: ReactElement;
  onOpened: () => void;
}

export function HistoryList({ header, onOpened }: HistoryListProps): ReactElement {
  const dispatch = useAppDispatch();
  const decodes = useAppSelector((state) => state.decodeHistory.decodes);

  useEffect(() => {
    dispatch(loadDecodeHistory());
  }, [dispatch]);

  return (
    <VirtualList
      data={decodes}
      initialNumToRender={4}
      ListHeaderComponent={
        <>
          {header}
          <SectionLabel style={styles.title}>History</SectionLabel>
          <HistoryStatus />
        </>
      }
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === decodes.length - 1}>
          <HistoryRow decode={item} onOpened={onOpened} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
