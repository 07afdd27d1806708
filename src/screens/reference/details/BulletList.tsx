import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../components/theme/tokens';
import { preventUnitBreaks } from '../../../services/text/preventUnitBreaks';

export function BulletList({ texts }: { texts: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {texts.map((text) => (
        <View key={text} style={styles.item}>
          <AppText aria-hidden color="textSecondary">
            •
          </AppText>
          <AppText style={styles.text}>{preventUnitBreaks(text)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
