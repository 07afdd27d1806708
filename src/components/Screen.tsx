import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionDock } from './ActionDock';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createStylesHook } from './theme/useTheme';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a full screen. The navigator supplies the bottom inset. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? <ActionDock>{footer}</ActionDock> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
