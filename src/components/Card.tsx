import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SectionLabel } from './SectionLabel';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';

interface CardProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
