import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { LogoHeading } from '../../components/LogoHeading';
import { SPACING } from '../../components/theme/tokens';
import { updateSettings } from '../../services/settings/settingsSlice';
import { useAppDispatch } from '../../services/store/hooks';
import { Disclaimer } from './Disclaimer';
import { FirstLaunchFrame } from './FirstLaunchFrame';

export function DisclaimerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <FirstLaunchFrame
      title="Welcome"
      stepNumber={1}
      footer={
        <Button
          label="Accept and continue"
          onPress={() => dispatch(updateSettings({ hasAcceptedDisclaimer: true }))}
        />
      }
    >
      <View style={styles.content}>
        <LogoHeading title="Wingclock" subtitle="Holdover times for winter operations" />
        <Disclaimer />
      </View>
    </FirstLaunchFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
