import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { deleteAircraft } from '../../services/aircraft/aircraftSlice';
import { useAppDispatch } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { AircraftFields } from './AircraftFields';
import { SaveAircraftButton } from './SaveAircraftButton';
import { useAircraftForm } from './useAircraftForm';

export function AircraftFormSheet({ navigation, route }: RootScreenProps<'AircraftFormSheet'>): ReactElement {
  const aircraft = route.params?.aircraft;
  const dispatch = useAppDispatch();
  const form = useAircraftForm(aircraft);
  const { discardDialog, closeForm } = useDiscardGuard(form.hasChanges);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    dispatch(deleteAircraft(form.draft.id));
    closeForm();
  }

  return (
    <Sheet
      title={aircraft ? 'Edit aircraft' : 'New aircraft'}
      onClose={navigation.goBack}
      footer={<SaveAircraftButton form={form} onSaved={closeForm} />}
    >
      <ScrollContent>
        <AircraftFields form={form} />
        {aircraft && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete aircraft"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScrollContent>
      {discardDialog}
      {aircraft && isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete ${aircraft.name}?`}
          message="A running timer and the log keep their details."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}
