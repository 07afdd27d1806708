import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../components/theme/tokens';
import { VirtualList } from '../../components/VirtualList';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import { parseRequiredMinutes } from '../../services/holdover/fluidOverview';
import { selectOverviewEntries } from '../../services/holdover/overviewSelectors';
import { useAppSelector } from '../../services/store/hooks';
import { useIsSeasonUnlocked } from '../shared/useIsSeasonUnlocked';
import { OverviewHeader } from './OverviewHeader';
import { OverviewRow } from './OverviewRow';

interface FluidOverviewProps {
  requiredTimeText: string;
  onChangeRequiredTime: (text: string) => void;
  /** Scrolls with the list, above its header. */
  leadingContent?: ReactNode;
}

/** The list holds only the fluids. Each row selects its own time, so new conditions do not render the list. */
export function FluidOverview({
  requiredTimeText,
  onChangeRequiredTime,
  leadingContent,
}: FluidOverviewProps): ReactElement {
  const entries = useAppSelector(selectOverviewEntries);
  const isUnlocked = useIsSeasonUnlocked(useAppSelector(selectCalculatorDataset).edition.season);
  const requiredMinutes = parseRequiredMinutes(requiredTimeText);

  return (
    <VirtualList
      aria-label="All fluids"
      data={entries}
      // The leading content can fill the screen.
      initialNumToRender={leadingContent ? 0 : undefined}
      ListHeaderComponent={
        <>
          {leadingContent}
          <OverviewHeader
            isUnlocked={isUnlocked}
            requiredTimeText={requiredTimeText}
            onChangeRequiredTime={onChangeRequiredTime}
          />
        </>
      }
      renderItem={({ item, index }) => (
        <>
          {item.sectionTitle !== null && (
            <SectionLabel style={styles.sectionTitle}>{item.sectionTitle}</SectionLabel>
          )}
          <ListCell isFirst={item.sectionTitle !== null} isLast={item.isLastInSection}>
            <OverviewRow
              entry={item}
              index={index}
              isUnlocked={isUnlocked}
              requiredMinutes={requiredMinutes}
            />
          </ListCell>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
