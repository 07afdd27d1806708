import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import { CountdownBar } from '../timer/CountdownBar';
import type { TabParamList } from './routes';
import { StorageNotices } from './StorageNotices';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName }> = {
  HoldoverTab: { label: 'HOT', icon: 'snowflake' },
  TimerTab: { label: 'Timer', icon: 'timer-outline' },
  SnowtamTab: { label: 'SNOWTAM', icon: 'road-variant' },
  ReferenceTab: { label: 'Reference', icon: 'book-open-variant' },
  SettingsTab: { label: 'Settings', icon: 'cog-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();

  function pressTab(route: { key: string; name: string }): void {
    // A tab's stack listens to this event, and returns to its first screen when the tab is already open.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View>
      <StorageNotices />
      {state.routes[state.index]?.name !== 'TimerTab' && <CountdownBar />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              // As in a system tab bar, the label keeps its size and a long press enlarges it.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => pressTab(route)}
              style={[styles.tab, isTablet && styles.inlineTab]}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant={isTablet ? 'bodyStrong' : 'small'} color={color} allowFontScaling={false}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.minimum + SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  inlineTab: { flexDirection: 'row', gap: SPACING.sm },
}));
