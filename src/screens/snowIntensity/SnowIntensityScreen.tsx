import { useState, type ReactElement } from 'react';

import { NoteList } from '../../components/NoteList';
import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLayout } from '../../components/useLayout';
import {
  selectConditionsDataset,
  selectConditionsInput,
} from '../../services/conditions/conditionsSelectors';
import { formatSeason } from '../../services/dataset/edition';
import { getVisibilityBands } from '../../services/holdover/visibilityGrid';
import { useAppSelector } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';
import { createInitialForm, decodeForm } from './snowIntensityForm';
import { SnowIntensityInputs } from './SnowIntensityInputs';
import { SnowIntensityResultCard } from './SnowIntensityResultCard';
import { VISIBILITY_TABLE_NOTES } from './visibilityTableNotes';
import { VisibilityTableSection } from './VisibilityTableSection';

export function SnowIntensityScreen({ navigation, route }: RootScreenProps<'SnowIntensity'>): ReactElement {
  const { target } = route.params;
  const { hasTwoPanes, hasLargeText } = useLayout();
  // With large text a docked result and the keyboard would leave no room for the input.
  const isResultDocked = !hasTwoPanes && !hasLargeText;
  const dataset = useAppSelector((state) => selectConditionsDataset(state, target));
  const input = useAppSelector((state) => selectConditionsInput(state, target));
  const defaultUnit = useAppSelector((state) => state.settings.visibilityUnit);
  const [form, setForm] = useState(() => createInitialForm(dataset.visibilityTable, input, defaultUnit));

  const result = decodeForm(dataset.visibilityTable, form);
  const resultCard = <SnowIntensityResultCard target={target} result={result} />;
  const tableSection = (
    <VisibilityTableSection
      dataset={dataset}
      unit={form.unit}
      highlightedCell={result.kind === 'decoded' ? result.cell : null}
    />
  );

  return (
    <Screen
      title="Snow intensity"
      subtitle={`${dataset.authority} · ${formatSeason(dataset.edition.season)}`}
      onBack={navigation.goBack}
      footer={isResultDocked && resultCard}
    >
      <Panes
        primary={
          <ScrollContent>
            <SnowIntensityInputs
              form={form}
              bands={getVisibilityBands(dataset.visibilityTable)}
              onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
            />
            {!isResultDocked && resultCard}
            {!hasTwoPanes && tableSection}
            <NoteList title="Notes" notes={VISIBILITY_TABLE_NOTES} />
          </ScrollContent>
        }
        secondary={hasTwoPanes && <ScrollContent>{tableSection}</ScrollContent>}
      />
    </Screen>
  );
}
