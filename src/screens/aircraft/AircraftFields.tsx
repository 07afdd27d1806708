import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceCard } from '../../components/ChoiceCard';
import { InlineNotice } from '../../components/InlineNotice';
import { InputBox } from '../../components/InputBox';
import type { AircraftDraft } from '../../services/aircraft/aircraftDraft';
import { FLAP_HINT, FLAP_SEGMENTS, ROTATION_SPEED_SEGMENTS, WING_SURFACE_SEGMENTS } from './aircraftSegments';
import type { AircraftForm } from './useAircraftForm';

export function AircraftFields({
  form: { draft, errors, changeDraft },
}: {
  form: AircraftForm;
}): ReactElement {
  function chooseOption(changes: Partial<AircraftDraft>): void {
    Keyboard.dismiss();
    changeDraft(changes);
  }

  return (
    <>
      <Card title="Name">
        <InputBox
          aria-label="Aircraft name"
          placeholder="Type or registration"
          autoCapitalize="characters"
          returnKeyType="done"
          icon="airplane"
          hasError={Boolean(errors?.name)}
          value={draft.name}
          onChangeText={(name) => changeDraft({ name })}
        />
        {errors?.name ? <InlineNotice tone="error" message={errors.name} /> : null}
      </Card>
      <ChoiceCard
        title="Rotation speed"
        hint="Sets the fluid’s lowest use temperature and the ice pellet times. If unsure, ask the manufacturer."
        hasTiles
        hasTwoColumns
        segments={ROTATION_SPEED_SEGMENTS}
        error={errors?.rotationSpeed}
        value={draft.rotationSpeed}
        onChange={(rotationSpeed) => chooseOption({ rotationSpeed })}
      />
      <ChoiceCard
        title="Wing surface"
        hint="Type I times are shorter on composite surfaces."
        hasTiles
        hasTwoColumns
        segments={WING_SURFACE_SEGMENTS}
        error={errors?.wingSurface}
        value={draft.wingSurface}
        onChange={(wingSurface) => chooseOption({ wingSurface })}
      />
      <ChoiceCard
        title="Flaps and slats"
        hint={FLAP_HINT}
        hasTiles
        hasTwoColumns
        segments={FLAP_SEGMENTS}
        error={errors?.flaps}
        value={draft.flaps}
        onChange={(flaps) => chooseOption({ flaps })}
      />
    </>
  );
}
