import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Segment } from '../../components/SegmentedControl';
import { SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { useSelectionStyle } from '../../components/useSelectionStyle';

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
  const styles = useStyles();
  const getSelectionStyle = useSelectionStyle();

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
      <View role="radiogroup" aria-label={title} style={styles.answers}>
        {answers.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedAnswer}
            onPress={() => onAnswer(value)}
            style={[styles.answer, getSelectionStyle(value === selectedAnswer)]}
          >
            <AppText variant="bodyStrong" color={value === selectedAnswer ? 'primary' : 'text'} isCentered>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  singleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACING.sm },
  texts: { flexGrow: 1 },
  answers: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    minWidth: 170,
    maxWidth: '100%',
  },
  answer: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.minimum,
    padding: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
