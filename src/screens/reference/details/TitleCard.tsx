import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { createStylesHook } from '../../../components/theme/useTheme';
import { useLayout } from '../../../components/useLayout';

interface TitleCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function TitleCard({ icon, title, subtitle, children }: TitleCardProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <Card>
      <View style={styles.row}>
        {!hasLargeText && (
          <View style={styles.icon}>
            <Icon name={icon} size={24} color="primary" />
          </View>
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  icon: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.primaryContainer },
  texts: { flex: 1, alignSelf: 'center' },
}));
