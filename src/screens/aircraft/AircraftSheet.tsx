import type { ReactElement } from 'react';

import { ChoiceCard } from '../../components/ChoiceCard';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { saveAircraft, selectCurrentAircraft } from '../../services/aircraft/aircraftSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';
import { FLAP_HINT, FLAP_SEGMENTS } from './aircraftSegments';
import { FleetList } from './FleetList';

export function AircraftSheet({ navigation }: RootScreenProps<'AircraftSheet'>): ReactElement {
  const dispatch = useAppDispatch();
  const aircraft = useAppSelector(selectCurrentAircraft);
  return (
    <Sheet title="Aircraft" onClose={navigation.goBack}>
      <ScrollContent>
        {aircraft && (
          <ChoiceCard
            title={`Flaps and slats · ${aircraft.name}`}
            hint={FLAP_HINT}
            hasTiles
            hasTwoColumns
            segments={FLAP_SEGMENTS}
            value={aircraft.flaps}
            onChange={(flaps) => {
              dispatch(saveAircraft({ ...aircraft, flaps }));
              navigation.goBack();
            }}
          />
        )}
        <FleetList />
      </ScrollContent>
    </Sheet>
  );
}
