import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { InlineNotice } from '../../../components/InlineNotice';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatTemperatureBand } from '../../../services/holdover/temperature';
import {
  APPLICATION_GUIDELINES,
  APPLICATION_METHOD_LABELS,
  formatFluidTypes,
} from '../../../services/reference/application/applicationGuidelines';
import type { ApplicationStep } from '../../../services/reference/application/applicationSteps';
import { KIND_ICONS } from '../entryIcons';
import { GuidanceLists } from '../GuidanceLists';
import { BulletList } from './BulletList';
import { MissingDetail } from './MissingDetail';
import { TagList } from './TagList';
import { TitleCard } from './TitleCard';

interface ApplicationDetailProps {
  guidelineId: string;
  onBack?: () => void;
}

function StepCard({ label, step }: { label: string; step: ApplicationStep }): ReactElement {
  return (
    <Card>
      <View accessible role="heading">
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="heading">{step.title}</AppText>
      </View>
      {step.mixtures.length > 0 && <TagList label="Fluid/water" tags={step.mixtures} variant="bodyStrong" />}
      <BulletList texts={step.instructions} />
      {step.startsHoldoverTime && (
        <InlineNotice tone="info" message="The holdover time starts when this step begins." />
      )}
    </Card>
  );
}

export function ApplicationDetail({ guidelineId, onBack }: ApplicationDetailProps): ReactElement {
  const guideline = APPLICATION_GUIDELINES.find(({ id }) => id === guidelineId);
  if (!guideline) return <MissingDetail title="Procedure" onBack={onBack} />;

  const { table, page, method, band, steps, guidance } = guideline;
  return (
    <Screen title="Procedure" subtitle={`FAA Table ${table}, p. ${page}`} onBack={onBack}>
      <ScrollContent>
        <TitleCard
          icon={KIND_ICONS.application}
          title={`${APPLICATION_METHOD_LABELS[method]} with ${formatFluidTypes(guideline)}`}
          subtitle={`Outside air ${formatTemperatureBand(band)}`}
        />
        {steps.map((step, index) => (
          <StepCard
            key={step.title}
            label={steps.length === 1 ? 'Single step' : `Step ${index + 1} of ${steps.length}`}
            step={step}
          />
        ))}
        <GuidanceLists guidance={guidance} authority="FAA" />
      </ScrollContent>
    </Screen>
  );
}
