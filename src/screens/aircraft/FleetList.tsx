import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatAircraftConfiguration } from '../../services/aircraft/aircraft';
import { setCurrentAircraft } from '../../services/aircraft/aircraftSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';

export function FleetList(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { fleet, selectedId } = useAppSelector((state) => state.aircraft);
  const addButton = (
    <Button
      variant={fleet.length === 0 ? 'primary' : 'secondary'}
      icon="plus"
      label="Add aircraft"
      onPress={() => navigation.navigate('AircraftFormSheet')}
    />
  );

  if (fleet.length === 0) {
    return (
      <EmptyState icon="airplane" title="No aircraft" message="Add an aircraft to get holdover times.">
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      {selectedId === null && <InlineNotice tone="info" message="Choose the aircraft to use." />}
      <ListGroup>
        {fleet.map((aircraft) => (
          <ListRow
            key={aircraft.id}
            role="radio"
            title={aircraft.name}
            subtitle={formatAircraftConfiguration(aircraft)}
            isSelected={aircraft.id === selectedId}
            onPress={() => dispatch(setCurrentAircraft(aircraft.id))}
            accessory={
              <IconButton
                icon="pencil-outline"
                accessibilityLabel={`Edit ${aircraft.name}`}
                onPress={() => navigation.navigate('AircraftFormSheet', { aircraft })}
              />
            }
          />
        ))}
      </ListGroup>
      {addButton}
    </>
  );
}
