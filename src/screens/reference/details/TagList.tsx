import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING, type TextVariant } from '../../../components/theme/tokens';
import { createStylesHook } from '../../../components/theme/useTheme';

interface TagListProps {
  label: string;
  tags: string[];
  variant: TextVariant;
}

export function TagList({ label, tags, variant }: TagListProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${tags.join(', ')}`} style={styles.list}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {tags.map((tag) => (
        <View key={tag} style={styles.tag}>
          <AppText variant={variant}>{tag}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  label: { marginRight: SPACING.xs },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
