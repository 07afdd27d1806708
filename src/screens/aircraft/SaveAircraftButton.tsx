import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { InlineNotice } from '../../components/InlineNotice';
import type { AircraftForm } from './useAircraftForm';

interface SaveAircraftButtonProps {
  form: AircraftForm;
  onSaved?: () => void;
}

/** Reports a refusal beside the button too, because the invalid field can be scrolled out of view. */
export function SaveAircraftButton({ form, onSaved }: SaveAircraftButtonProps): ReactElement {
  function submitForm(): void {
    if (form.saveDraft()) onSaved?.();
  }

  return (
    <>
      {form.errors && <InlineNotice tone="error" message="Not saved. Complete the marked fields." />}
      <Button label="Save aircraft" onPress={submitForm} />
    </>
  );
}
