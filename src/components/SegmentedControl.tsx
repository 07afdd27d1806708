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

interface SegmentButtonProps<Value> extends Segment<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
  style: StyleProp<ViewStyle>;
}

function SegmentButton<Value>({
  value,
  label,
  detail,
  accessibilityLabel,
  isSelected,
  onSelect,
  style,
}: SegmentButtonProps<Value>): ReactElement {
  const getSelectionStyle = useSelectionStyle();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      onPress={() => onSelect(value)}
      style={[style, getSelectionStyle(isSelected)]}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'} isCentered>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="small" color={isSelected ? 'primary' : 'textSecondary'} isCentered>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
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
  // Segments with details form a scale. A wrapped last step could hide below the fold, so they shrink instead.
  const isSingleRow = !hasTwoColumns && segments.some((segment) => segment.detail);
  const segmentStyle = [
    styles.segment,
    hasTwoColumns && styles.halfWidth,
    isSingleRow && styles.shrinkable,
    hasTiles && styles.tile,
  ];
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isSingleRow && styles.singleRow, hasTiles && styles.tiledTrack, style]}
    >
      {segments.map((segment) => (
        <SegmentButton
          key={String(segment.value)}
          {...segment}
          isSelected={segment.value === value}
          onSelect={onChange}
          style={segmentStyle}
        />
      ))}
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
