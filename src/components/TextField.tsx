import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import type { AppTextInputProps } from './AppTextInput';
import { InlineNotice } from './InlineNotice';
import { InputBox } from './InputBox';
import { SPACING } from './theme/tokens';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  containerStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const unitText = unit ? (
    <AppText color="textSecondary" style={styles.unit}>
      {unit}
    </AppText>
  ) : null;
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <InputBox aria-label={label} hasError={Boolean(error)} trailing={unitText} {...inputProps} />
      {error ? <InlineNotice tone="error" message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  unit: { paddingRight: SPACING.md },
});
