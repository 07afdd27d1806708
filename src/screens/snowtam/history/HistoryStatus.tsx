import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SPACING } from '../../../components/theme/tokens';
import { useTheme } from '../../../components/theme/useTheme';
import { loadDecodeHistory } from '../../../services/runwayReport/history/decodeHistoryThunks';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';

/** The loading, failed and empty states of the history. */
export function HistoryStatus(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const loadStatus = useAppSelector((state) => state.decodeHistory.loadStatus);
  const isEmpty = useAppSelector((state) => state.decodeHistory.decodes.length === 0);

  if (loadStatus === 'failed') {
    return (
      <Banner
        tone="warning"
        message="Saved decodes could not be loaded."
        action={{ label: 'Try again', onPress: () => dispatch(loadDecodeHistory()) }}
        style={styles.banner}
      />
    );
  }
  if (!isEmpty) return null;
  if (loadStatus !== 'loaded') {
    return <ActivityIndicator aria-label="Loading history" color={colors.primary} style={styles.spinner} />;
  }
  return (
    <Card>
      <EmptyState
        icon="history"
        title="No saved decodes"
        message="Paste a report and tap Decode. It stays here, with its age and lowest code."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.sm },
  spinner: { padding: SPACING.xl },
});
