import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SPACING, TOUCH_TARGET } from './theme/tokens';
import { Touchable } from './Touchable';
import { useSelectionStyle } from './useSelectionStyle';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  onPress: () => void;
  /** A 'button' opens something and shows a chevron. A 'radio' is one of several choices. */
  role?: 'button' | 'radio';
  isSelected?: boolean;
  /** A control of its own at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  role = 'button',
  isSelected = false,
  accessory,
}: ListRowProps): ReactElement {
  const getSelectionStyle = useSelectionStyle();
  const accessibilityState =
    role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <View style={[styles.row, getSelectionStyle(isSelected)]}>
      <Touchable
        role={role}
        aria-label={subtitle ? `${title}, ${subtitle}` : title}
        {...accessibilityState}
        onPress={() => onPress()}
        style={styles.content}
      >
        {icon && <Icon name={icon} size={22} color={isSelected ? 'primary' : 'textSecondary'} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {role === 'button' && !accessory && <Icon name="chevron-right" color="textSecondary" />}
        {role === 'radio' && isSelected && <Icon name="check" color="primary" />}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.minimum + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
