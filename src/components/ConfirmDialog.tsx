import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { RADIUS, SPACING } from './theme/tokens';
import { createStylesHook } from './theme/useTheme';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Visible while it is mounted. Android's back button cancels it. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const guardStyle = useDoubleTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, guardStyle]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
            {children}
          </ScrollView>
          <Button label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 400,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, paddingBottom: SPACING.sm },
}));
