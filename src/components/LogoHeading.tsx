import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from './AppLogo';
import { AppText } from './AppText';
import { SPACING } from './theme/tokens';
import { useLayout } from './useLayout';

interface LogoHeadingProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function LogoHeading({ title, subtitle, children }: LogoHeadingProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={styles.heading}>
      <AppLogo size={isTablet ? 104 : 72} />
      <View style={styles.texts}>
        <AppText variant="figure" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  title: { fontVariant: ['proportional-nums'] },
  texts: { alignSelf: 'stretch' },
});
