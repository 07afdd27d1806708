import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '../../../components/ListCell';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { SPACING } from '../../../components/theme/tokens';
import type { ReferenceEntry } from '../../../services/reference/referenceEntries';
import { getEntryIcon } from '../entryIcons';

interface EntryRowProps {
  entry: ReferenceEntry;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  isSelected: boolean;
  hasIcon: boolean;
  onOpen: (entry: ReferenceEntry) => void;
}

export function EntryRow({
  entry,
  isFirstInGroup,
  isLastInGroup,
  isSelected,
  hasIcon,
  onOpen,
}: EntryRowProps): ReactElement {
  return (
    <View style={isLastInGroup && styles.lastInGroup}>
      {isFirstInGroup && <SectionLabel style={styles.group}>{entry.group}</SectionLabel>}
      <ListCell isFirst={isFirstInGroup} isLast={isLastInGroup}>
        <ListRow
          icon={hasIcon ? getEntryIcon(entry) : undefined}
          title={entry.title}
          subtitle={entry.subtitle}
          isSelected={isSelected}
          onPress={() => onOpen(entry)}
        />
      </ListCell>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  lastInGroup: { paddingBottom: SPACING.sm },
});
