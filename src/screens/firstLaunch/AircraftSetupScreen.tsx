import type { ReactElement } from 'react';

import { AircraftFields } from '../aircraft/AircraftFields';
import { SaveAircraftButton } from '../aircraft/SaveAircraftButton';
import { useAircraftForm } from '../aircraft/useAircraftForm';
import { FirstLaunchFrame } from './FirstLaunchFrame';

export function AircraftSetupScreen(): ReactElement {
  const form = useAircraftForm();
  return (
    <FirstLaunchFrame title="Your aircraft" stepNumber={2} footer={<SaveAircraftButton form={form} />}>
      <AircraftFields form={form} />
    </FirstLaunchFrame>
  );
}
