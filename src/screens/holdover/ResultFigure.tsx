import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Authority } from '../../services/dataset/vocabulary';
import {
  formatMinuteRange,
  formatTableSource,
  formatTimeRange,
  getMinuteRange,
  MASKED_TIME,
} from '../../services/holdover/formatHoldover';
import type { TimedResult } from '../../services/holdover/holdoverTypes';

interface ResultFigureProps {
  result: TimedResult;
  authority: Authority;
  isDegreeSpecificAllowed: boolean;
  isUnlocked: boolean;
}

const MAX_INLINE_SOURCE_LENGTH = 'Table 20, p. 33'.length;

/** A standard time is labelled only where a degree-specific one could be expected. */
function getKindLabel(result: TimedResult, isDegreeSpecificAllowed: boolean): string | null {
  if (result.kind === 'allowance') return 'Allowance time';
  if (result.isDegreeSpecific) return 'Degree-specific';
  return isDegreeSpecificAllowed ? 'Standard table' : null;
}

/** A long source gets a line of its own, because it would otherwise break at the hyphen of "A-28". */
function formatCaption(result: TimedResult, authority: Authority): string {
  const source = formatTableSource(result.source, authority);
  const separator = source.length > MAX_INLINE_SOURCE_LENGTH ? '\n' : ' · ';
  return formatMinuteRange(getMinuteRange(result)) + separator + source;
}

export function ResultFigure({
  result,
  authority,
  isDegreeSpecificAllowed,
  isUnlocked,
}: ResultFigureProps): ReactElement {
  const range = getMinuteRange(result);
  const kindLabel = getKindLabel(result, isDegreeSpecificAllowed);
  const caption = isUnlocked ? formatCaption(result, authority) : 'Subscription needed';

  return (
    <View accessible aria-label={`${kindLabel ?? 'Holdover time'}, ${caption}`} style={styles.figure}>
      {kindLabel !== null && (
        <AppText variant="label" color="primary">
          {kindLabel}
        </AppText>
      )}
      <AppText variant="figure" color={isUnlocked ? 'text' : 'textSecondary'}>
        {isUnlocked ? formatTimeRange(range) : `${MASKED_TIME}–${MASKED_TIME}`}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // `flexBasis` is the width of the widest range, so the button wraps before the figure does.
  figure: { flexGrow: 100, flexBasis: 168 },
});
