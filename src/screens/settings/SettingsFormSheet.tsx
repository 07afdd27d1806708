import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import type { Settings } from '../../services/settings/settings';
import { updateSettings } from '../../services/settings/settingsSlice';
import { useAppDispatch } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { useDiscardGuard } from '../shared/useDiscardGuard';

interface SettingsFormSheetProps {
  title: string;
  hasChanges: boolean;
  /** The settings that Save stores, or null while the fields are invalid. */
  validChanges: Partial<Settings> | null;
  onInvalidSubmit: () => void;
  children: ReactNode;
}

export function SettingsFormSheet({
  title,
  hasChanges,
  validChanges,
  onInvalidSubmit,
  children,
}: SettingsFormSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { discardDialog, closeForm } = useDiscardGuard(hasChanges);

  function submitForm(): void {
    if (validChanges === null) return onInvalidSubmit();
    dispatch(updateSettings(validChanges));
    closeForm();
  }

  return (
    <Sheet title={title} onClose={navigation.goBack} footer={<Button label="Save" onPress={submitForm} />}>
      <ScrollContent>{children}</ScrollContent>
      {discardDialog}
    </Sheet>
  );
}
