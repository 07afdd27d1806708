import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { CONTENT_STYLES } from './theme/contentStyles';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const SCROLL_IDLE_TIMEOUT_MS = 500;

/** In viewport heights. */
const IDLE_WINDOW_SIZE = 1;
const SCROLLING_WINDOW_SIZE = 5;

interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'onLayout' | 'onScroll'> {
  /** The list returns to its top whenever this value, such as a search query, changes. */
  scrollResetKey?: string;
}

/** A FlatList that mounts rows beyond the viewport only while it scrolls, so that an input renders none of them. */
export function VirtualList<Item>({ scrollResetKey, ...listProps }: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const idleTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isScrolling, setIsScrolling] = useState(false);
  const focusedInputProps = useFocusedInputScroll((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  useEffect(() => () => clearTimeout(idleTimeoutRef.current), []);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    focusedInputProps.onScroll(event);
    setIsScrolling(true);
    clearTimeout(idleTimeoutRef.current);
    idleTimeoutRef.current = setTimeout(() => setIsScrolling(false), SCROLL_IDLE_TIMEOUT_MS);
  }

  return (
    <FlatList
      ref={listRef}
      {...focusedInputProps}
      onScroll={handleScroll}
      windowSize={isScrolling ? SCROLLING_WINDOW_SIZE : IDLE_WINDOW_SIZE}
      // On Android, clipping detaches a focused input in the header, which closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLES.list}
      {...listProps}
    />
  );
}
