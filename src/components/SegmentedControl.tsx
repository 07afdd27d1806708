import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useSelectionStyle } from './useSelectionStyle';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  detail?: string | null;
  /** Replaces `label` and `detail` for screen readers. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Lays the segments out in rows of two, for labels that do not fit on one row. */
  hasTwoColumns?: boolean;
  /** Draws each segment as a tile of its own, for a choice that starts without a selection. */
  hasTiles?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  hasTwoColumns,
  hasTiles,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const getSelectionStyle = useSelectionStyle();
  // Segments with details form a scale. A wrapped last step could hide below the fold, so they shrink instead.
  const isSingleRow = !hasTwoColumns && segments.some((segment) => segment.detail);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isSingleRow && styles.singleRow, hasTiles && styles.tiledTrack, style]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={String(segment.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              segment.accessibilityLabel ?? [segment.label, segment.detail].filter(Boolean).join(', ')
            }
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.halfWidth,
              isSingleRow && styles.shrinkable,
              hasTiles && styles.tile,
              getSelectionStyle(isSelected),
            ]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'} isCentered>
              {segment.label}
            </AppText>
            {segment.detail ? (
              <AppText variant="small" color={isSelected ? 'primary' : 'textSecondary'} isCentered>
                {segment.detail}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.minimum,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.minimum,
    paddingHorizontal: SPACING.xs,
  },
  singleRow: { flexWrap: 'nowrap' },
  shrinkable: { flexShrink: 1, paddingHorizontal: 0 },
  halfWidth: { flexBasis: '45%' },
  tiledTrack: { gap: SPACING.sm, backgroundColor: 'transparent' },
  tile: { paddingVertical: SPACING.xs, backgroundColor: colors.surfaceVariant },
}));
