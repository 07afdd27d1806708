import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/tokens';

interface QuestionCardProps<Answer extends string> {
  title: string;
  /** Without a reason, the answers share the title's row. */
  reason?: string;
  answers: readonly Segment<Answer>[];
  selectedAnswer: Answer | null;
  onAnswer: (answer: Answer) => void;
}

export function QuestionCard<Answer extends string>({
  title,
  reason,
  answers,
  selectedAnswer,
  onAnswer,
}: QuestionCardProps<Answer>): ReactElement {
  return (
    <Card style={!reason && styles.singleRow}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {reason ? (
          <AppText variant="caption" color="textSecondary">
            {reason}
          </AppText>
        ) : null}
      </View>
      <SegmentedControl
        accessibilityLabel={title}
        segments={answers}
        value={selectedAnswer}
        onChange={onAnswer}
        hasTwoColumns
        hasTiles
        style={styles.answers}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACING.sm },
  texts: { flexGrow: 1 },
  answers: { flexGrow: 1, gap: SPACING.xs, minWidth: 170, maxWidth: '100%' },
});
