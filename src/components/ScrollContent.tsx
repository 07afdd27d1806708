import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { CONTENT_STYLES } from './theme/contentStyles';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface ScrollContentProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling column of cards inside a `Screen`, a `Sheet` or a pane. */
export function ScrollContent({ children, contentStyle }: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedInputProps = useFocusedInputScroll((offset) =>
    scrollViewRef.current?.scrollTo({ y: offset, animated: false }),
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      {...focusedInputProps}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_STYLES.list, CONTENT_STYLES.stack, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
