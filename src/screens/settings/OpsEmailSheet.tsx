import { useState, type ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import { parseOpsEmail } from '../../services/settings/opsEmail';
import { useAppSelector } from '../../services/store/hooks';
import { SettingsFormSheet } from './SettingsFormSheet';

export function OpsEmailSheet(): ReactElement {
  const savedText = useAppSelector((state) => state.settings.opsEmail ?? '');
  const [text, setText] = useState(savedText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseOpsEmail(text);

  return (
    <SettingsFormSheet
      title="Ops e-mail"
      hasChanges={text !== savedText}
      validChanges={result.kind === 'valid' ? { opsEmail: result.opsEmail } : null}
      onInvalidSubmit={() => setIsSubmitted(true)}
    >
      <TextField
        label="E-mail address"
        hint="De-icing reports are addressed to it. Leave it empty to choose the address each time."
        error={isSubmitted && result.kind === 'invalid' ? result.error : null}
        autoFocus
        autoCapitalize="none"
        keyboardType="email-address"
        returnKeyType="done"
        value={text}
        onChangeText={setText}
      />
    </SettingsFormSheet>
  );
}
