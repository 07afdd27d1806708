import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from './theme/tokens';
import { TONES, type Tone } from './tones';

interface InlineNoticeProps {
  tone: Tone;
  message: string;
}

/** A short bold line with its status icon, for a field error or a caution inside a card. */
export function InlineNotice({ tone, message }: InlineNoticeProps): ReactElement {
  const { color, icon } = TONES[tone];
  return (
    <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="captionStrong" color={tone === 'neutral' ? 'text' : color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
