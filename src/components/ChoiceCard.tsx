import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { InlineNotice } from './InlineNotice';
import { SegmentedControl } from './SegmentedControl';

type ChoiceCardProps<Value> = Omit<ComponentProps<typeof SegmentedControl<Value>>, 'accessibilityLabel'> & {
  title: string;
  hint?: string;
  error?: string | null;
};

/** A titled card with one choice and its explanation. */
export function ChoiceCard<Value>({
  title,
  hint,
  error,
  ...controlProps
}: ChoiceCardProps<Value>): ReactElement {
  return (
    <Card title={title}>
      <SegmentedControl accessibilityLabel={title} {...controlProps} />
      {error ? <InlineNotice tone="error" message={error} /> : null}
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}
