import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon = TONES[tone].icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'neutral' ? 'text' : TONES[tone].color;
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
  label: { flexShrink: 1 },
}));
