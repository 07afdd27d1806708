import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { CONTENT_STYLES } from '../../components/theme/contentStyles';
import { SPACING } from '../../components/theme/tokens';

interface AutoScrollContentProps {
  /** The content offset of the lower edge of a highlighted item; null while there is none. */
  targetBottom: number | null;
  children: ReactNode;
}

/** A column of cards that scrolls only as far as needed to show `targetBottom`, so headers stay visible if they can. */
export function AutoScrollContent({ targetBottom, children }: AutoScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (targetBottom === null || viewportHeight === 0) return;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, targetBottom + SPACING.xl - viewportHeight),
      animated: false,
    });
  }, [targetBottom, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={[CONTENT_STYLES.list, CONTENT_STYLES.stack]}
    >
      {children}
    </ScrollView>
  );
}
