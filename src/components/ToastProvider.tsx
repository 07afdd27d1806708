import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from './AppText';
import { DARK_THEME, RADIUS } from './theme/tokens';

const TOAST_DURATION_MS = 7000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);

  function showToast(next: Toast): void {
    setToast((previous) => ({ ...next, id: (previous?.id ?? 0) + 1 }));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          action={toast.action && { ...toast.action, accessibilityLabel: toast.action.label }}
          // Snackbar calls onDismiss after the action, which may have shown the next toast.
          onDismiss={() => setToast((current) => (current === toast ? null : current))}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          <AppText style={styles.message}>{toast.message}</AppText>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // `bottom` clears the tab bar and the countdown bar.
  wrapper: { bottom: 100, alignSelf: 'center', maxWidth: 560 },
  toast: { borderRadius: RADIUS.control },
  message: { color: DARK_THEME.colors.text },
});
