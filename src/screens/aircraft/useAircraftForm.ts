import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Aircraft } from '../../services/aircraft/aircraft';
import {
  createEmptyDraft,
  validateAircraftDraft,
  type AircraftDraft,
  type AircraftErrors,
} from '../../services/aircraft/aircraftDraft';
import { saveAircraft } from '../../services/aircraft/aircraftSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

export interface AircraftForm {
  draft: AircraftDraft;
  /** null until a save is refused, and again once the draft is valid. */
  errors: AircraftErrors | null;
  hasChanges: boolean;
  changeDraft: (changes: Partial<AircraftDraft>) => void;
  /** Returns whether the draft was valid and saved. */
  saveDraft: () => boolean;
}

/** Edits `aircraft`, or a new aircraft when it is undefined. */
export function useAircraftForm(aircraft?: Aircraft): AircraftForm {
  const dispatch = useAppDispatch();
  const fleet = useAppSelector((state) => state.aircraft.fleet);
  const [initialDraft] = useState(() => aircraft ?? createEmptyDraft(nanoid()));
  const [draft, setDraft] = useState<AircraftDraft>(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validation = validateAircraftDraft(draft, fleet);

  return {
    draft,
    errors: isSubmitted && validation.kind === 'invalid' ? validation.errors : null,
    hasChanges: !shallowEqual(draft, initialDraft),
    changeDraft: (changes) => setDraft((previous) => ({ ...previous, ...changes })),
    saveDraft: () => {
      setIsSubmitted(true);
      if (validation.kind === 'valid') dispatch(saveAircraft(validation.aircraft));
      return validation.kind === 'valid';
    },
  };
}
