import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface InfoRowProps {
  icon: IconName;
  title: string;
  text: string;
  /** Shown below `text`. */
  children?: ReactNode;
}

/** A read-only row of a `ListGroup` that explains one point. */
export function InfoRow({ icon, title, text, children }: InfoRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={22} color="primary" />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.control, backgroundColor: colors.primaryContainer },
  texts: { flex: 1, gap: SPACING.xs / 2 },
}));
