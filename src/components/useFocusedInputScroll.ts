import { useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollViewProps, type View } from 'react-native';

import { TOUCH_TARGET } from './theme/tokens';

/** Room below the input for its error or its button. */
const CLEARANCE = TOUCH_TARGET.primary;

type FocusedInputScrollProps = Required<Pick<ScrollViewProps, 'innerViewRef' | 'onLayout' | 'onScroll'>>;

/** Returns ScrollView props that keep its focused input visible when the keyboard shrinks the view. */
export function useFocusedInputScroll(scrollToOffset: (offset: number) => void): FocusedInputScrollProps {
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  return {
    innerViewRef: contentRef as RefObject<View>,
    onScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: (event) => {
      if (!contentRef.current || !Keyboard.isVisible()) return;

      const viewportHeight = event.nativeEvent.layout.height;
      // The callback does not run for an input outside this ScrollView.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const requiredOffset = Math.min(top, top + height + CLEARANCE - viewportHeight);
          if (requiredOffset > scrollOffsetRef.current) scrollToOffset(requiredOffset);
        },
      );
    },
  };
}
