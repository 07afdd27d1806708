import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { CONTENT_STYLES } from '../../components/theme/contentStyles';
import { dismissUnreadableNotice } from '../../services/storage/storageSlice';
import { retryFailedWrites } from '../../services/storage/storageThunks';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

export function StorageNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const unreadableLabels = useAppSelector((state) => state.storage.unreadableLabels.join(', '));
  const unsavedLabels = useAppSelector((state) =>
    [...new Set(Object.values(state.storage.failedWritesByKey).map((write) => write.label))].join(', '),
  );
  if (!unreadableLabels && !unsavedLabels) return null;

  return (
    <View style={CONTENT_STYLES.footer}>
      {unreadableLabels !== '' && (
        <Banner
          tone="warning"
          title="Saved data could not be read"
          message={`Check your ${unreadableLabels}. The original stays on this device.`}
          action={{ label: 'Dismiss', onPress: () => dispatch(dismissUnreadableNotice()) }}
        />
      )}
      {unsavedLabels !== '' && (
        <Banner
          tone="error"
          title="Could not save"
          message={`Changes to your ${unsavedLabels} last only until the app closes.`}
          action={{ label: 'Retry', onPress: () => dispatch(retryFailedWrites()) }}
        />
      )}
    </View>
  );
}
