import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { parseLeadTimes } from '../../services/settings/leadTimes';
import { useAppSelector } from '../../services/store/hooks';
import { SettingsFormSheet } from './SettingsFormSheet';

const FIELD_PROPS = {
  unit: 'min before expiry',
  keyboardType: 'number-pad',
  selectTextOnFocus: true,
} as const;

export function LeadTimesSheet(): ReactElement {
  const savedInitialText = useAppSelector((state) => String(state.settings.initialLeadMinutes));
  const savedLastText = useAppSelector((state) => String(state.settings.lastLeadMinutes));
  const [initialText, setInitialText] = useState(savedInitialText);
  const [lastText, setLastText] = useState(savedLastText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseLeadTimes(initialText, lastText);
  const errors = isSubmitted && result.kind === 'invalid' ? result : null;

  return (
    <SettingsFormSheet
      title="Warning lead times"
      hasChanges={initialText !== savedInitialText || lastText !== savedLastText}
      validChanges={result.kind === 'valid' ? result.leadTimes : null}
      onInvalidSubmit={() => setIsSubmitted(true)}
    >
      <TextField
        {...FIELD_PROPS}
        label="Initial warning"
        error={errors?.initialError}
        value={initialText}
        onChangeText={setInitialText}
      />
      <TextField
        {...FIELD_PROPS}
        label="Last warning"
        error={errors?.lastError}
        value={lastText}
        onChangeText={setLastText}
      />
      <AppText variant="caption" color="textSecondary">
        A warning is skipped when the holdover time is too short for it. A running timer follows the change.
      </AppText>
    </SettingsFormSheet>
  );
}
