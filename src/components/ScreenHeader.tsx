import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SPACING, TOUCH_TARGET } from './theme/tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the end of the header. They move to a second row when they do not fit. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      <View style={styles.leading}>
        {onBack && <IconButton icon="chevron-left" color="text" accessibilityLabel="Back" onPress={onBack} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.primary,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  headerWithBack: { paddingLeft: SPACING.xs },
  leading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  titles: { flexShrink: 1 },
});
