import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;

interface SwitchRowProps {
  title: string;
  icon: IconName;
  /** Replaces `title` for screen readers. */
  accessibilityLabel?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `ListGroup` that toggles as a whole. The platform's switch has a white thumb, so it is drawn. */
export function SwitchRow({
  title,
  icon,
  accessibilityLabel = title,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name={icon} size={22} color="textSecondary" />
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.minimum + SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
