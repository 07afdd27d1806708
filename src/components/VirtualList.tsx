import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { CONTENT_STYLES } from './theme/contentStyles';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const SCROLL_IDLE_TIMEOUT_MS = 500;

/** `windowSize` is in viewport heights. A list overshoots by up to one batch while row heights change. */
const IDLE_LIMITS = { windowSize: 1, maxToRenderPerBatch: 3 };
const SCROLLING_LIMITS = { windowSize: 5, maxToRenderPerBatch: 10 };

interface VirtualListProps<Item> extends Pick<FlatListProps<Item>, 'aria-label' | 'keyboardDismissMode'> {
  data: readonly Item[];
  /** The default is the index, with which new search results update the mounted rows. */
  keyExtractor?: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  /** These first items stay mounted at the top of the list, so the count should not exceed what a phone shows. */
  initialNumToRender?: number;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement | null;
  /** The list returns to its top whenever this value, such as a search query, changes. */
  scrollResetKey?: string;
}

/** A FlatList that mounts rows beyond the viewport only while it scrolls, so that an input renders none of them. */
export function VirtualList<Item extends object>({
  data,
  keyExtractor,
  renderItem,
  initialNumToRender = 8,
  ListHeaderComponent = null,
  ListEmptyComponent,
  ListFooterComponent,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item | null>>(null);
  const idleTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isScrolling, setIsScrolling] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const focusedInputProps = useFocusedInputScroll((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  useEffect(() => () => clearTimeout(idleTimeoutRef.current), []);

  const scrollToTop = useEffectEvent(() => {
    if (!isAtTop) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [scrollResetKey]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    focusedInputProps.onScroll(event);
    setIsAtTop(event.nativeEvent.contentOffset.y <= 0);
    setIsScrolling(true);
    clearTimeout(idleTimeoutRef.current);
    idleTimeoutRef.current = setTimeout(() => setIsScrolling(false), SCROLL_IDLE_TIMEOUT_MS);
  }

  return (
    <FlatList
      ref={listRef}
      // The header is the row `null`: while FlatList's own header fills the viewport, it mounts every row.
      data={[null, ...data]}
      keyExtractor={(item, index) => (item && keyExtractor ? keyExtractor(item) : `row-${index}`)}
      renderItem={({ item, index }) => (item ? renderItem({ item, index: index - 1 }) : ListHeaderComponent)}
      initialNumToRender={isAtTop ? initialNumToRender + 1 : 1}
      ListFooterComponent={data.length === 0 ? ListEmptyComponent : ListFooterComponent}
      ListFooterComponentStyle={styles.footer}
      {...focusedInputProps}
      onScroll={handleScroll}
      {...(isScrolling ? SCROLLING_LIMITS : IDLE_LIMITS)}
      // On Android, clipping detaches a focused input in the header, which closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLES.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { flexGrow: 1 } });
