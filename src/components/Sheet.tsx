import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { CONTENT_STYLES } from './theme/contentStyles';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { useLayout } from './useLayout';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A `ScrollContent` or a FlatList. */
  children: ReactNode;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height, for content whose height changes, such as search results. */
  isTall?: boolean;
}

/** The frame of a route with the sheet presentation: at the bottom of a phone, centred on a tablet. */
export function Sheet({ title, onClose, children, footer, isTall }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, isTablet && styles.centered, { paddingTop: insets.top + SPACING.xs }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isTall && styles.tall,
          isTablet ? styles.floating : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" color="textSecondary" accessibilityLabel="Close" onPress={onClose} />
        </View>
        {children}
        {footer ? <View style={CONTENT_STYLES.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  floating: {
    maxWidth: 560,
    maxHeight: 860,
    marginBottom: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
}));
