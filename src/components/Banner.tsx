import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook, useTheme } from './theme/useTheme';
import { TONES, type Tone } from './tones';
import { useLayout } from './useLayout';

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { color } = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'error';
  return (
    <View style={[styles.banner, isProblem && { borderColor: colors[color] }, style]}>
      <View
        accessible
        role={isProblem ? 'alert' : undefined}
        style={[styles.content, hasLargeText && styles.fullWidth]}
      >
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="bodyStrong" color={isProblem ? color : 'text'}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant={title ? 'caption' : 'body'}>{message}</AppText> : null}
        </View>
      </View>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1 },
}));
