import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StorageNotices } from '../navigation/StorageNotices';

interface FirstLaunchFrameProps {
  title: string;
  stepNumber: 1 | 2;
  footer: ReactNode;
  children: ReactNode;
}

/** Fills a phone, and is a centred column on a tablet. */
export function FirstLaunchFrame({
  title,
  stepNumber,
  footer,
  children,
}: FirstLaunchFrameProps): ReactElement {
  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <Screen title={title} subtitle={`Step ${stepNumber} of 2`} footer={footer}>
          {/* An unreadable record can also lead here, and the notice says why the step is repeated. */}
          <StorageNotices />
          <ScrollContent>{children}</ScrollContent>
        </Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 600 },
});
