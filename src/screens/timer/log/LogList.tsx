import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { SectionLabel } from '../../../components/SectionLabel';
import { SPACING } from '../../../components/theme/tokens';
import { VirtualList } from '../../../components/VirtualList';
import { useAppSelector } from '../../../services/store/hooks';
import { selectLogEntries } from '../../../services/timer/log/logSlice';
import { LogRow } from './LogRow';

interface LogListProps {
  title?: string;
  selectedId?: string;
  onSelect: (sessionId: string) => void;
}

export function LogList({ title, selectedId, onSelect }: LogListProps): ReactElement {
  const entries = useAppSelector(selectLogEntries);
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No treatments yet"
        message="Each timer that you stop, reset or replace is kept here, ready to e-mail or share."
      />
    );
  }
  return (
    <VirtualList
      data={entries}
      ListHeaderComponent={title ? <SectionLabel style={styles.title}>{title}</SectionLabel> : null}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
          <LogRow session={item} isSelected={item.id === selectedId} onSelect={onSelect} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
