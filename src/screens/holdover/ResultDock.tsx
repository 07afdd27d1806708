import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../components/theme/tokens';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { FLAP_LABELS } from '../../services/aircraft/aircraft';
import { selectCalculatorDataset } from '../../services/conditions/conditionsSelectors';
import { MISSING_CONDITION_PROMPTS } from '../../services/conditions/resolveConditions';
import { formatFluid, getBrandName } from '../../services/fluids/fluidSelection';
import { selectCalculation, type MissingInput } from '../../services/holdover/holdoverSelectors';
import { useAppSelector } from '../../services/store/hooks';
import { useRootNavigation } from '../navigation/routes';
import { OutdatedSeasonBanner } from '../shared/OutdatedSeasonBanner';
import { useIsSeasonUnlocked } from '../shared/useIsSeasonUnlocked';
import { ShorterTimeOffer } from '../timer/ShorterTimeOffer';
import { StartTimerButton } from '../timer/StartTimerButton';
import { ResultSummary } from './ResultSummary';

const MISSING_INPUT_PROMPTS: Record<MissingInput, string> = {
  ...MISSING_CONDITION_PROMPTS,
  aircraft: 'Set up the aircraft',
  fluid: 'Choose the fluid',
};

const MISSING_INPUT_ICONS: Record<MissingInput, IconName> = {
  temperature: 'thermometer',
  weather: 'weather-snowy',
  lighting: 'theme-light-dark',
  intensity: 'signal-cellular-2',
  aircraft: 'airplane',
  fluid: 'spray',
};

function SubscribeButton(): ReactElement {
  const navigation = useRootNavigation();
  return <Button label="Subscribe" onPress={() => navigation.navigate('Subscription')} />;
}

interface NextInputPromptProps {
  missingInput: MissingInput;
  isUnlocked: boolean;
}

function NextInputPrompt({ missingInput, isUnlocked }: NextInputPromptProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      {isUnlocked && (
        <View style={styles.promptIcon}>
          <Icon name={MISSING_INPUT_ICONS[missingInput]} size={24} color="primary" />
        </View>
      )}
      <View accessible style={styles.flexible}>
        <AppText variant="label" color="textSecondary">
          {isUnlocked ? 'For your holdover time' : 'Times are hidden'}
        </AppText>
        <AppText variant="heading" color="primary">
          {MISSING_INPUT_PROMPTS[missingInput]}
        </AppText>
      </View>
      {!isUnlocked && <SubscribeButton />}
    </View>
  );
}

function AssumptionsRow({ assumptions }: { assumptions: string }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`Notes, ${assumptions}`}
      onPress={() => navigation.navigate('ResultSheet')}
      style={styles.assumptions}
    >
      <AppText variant="caption" color="textSecondary" style={styles.flexible}>
        {assumptions}
      </AppText>
      <AppText variant="captionStrong" color="primary">
        Notes
      </AppText>
      <Icon name="chevron-right" size={18} color="primary" />
    </Touchable>
  );
}

export function ResultDock(): ReactElement {
  const styles = useStyles();
  const { edition } = useAppSelector(selectCalculatorDataset);
  return (
    <View role="region" aria-label="Result" style={styles.dock}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <OutdatedSeasonBanner edition={edition} />
        <ShorterTimeOffer />
        <DockedResult />
      </ScrollView>
    </View>
  );
}

function DockedResult(): ReactElement {
  const dataset = useAppSelector(selectCalculatorDataset);
  const calculation = useAppSelector(selectCalculation);
  const isUnlocked = useIsSeasonUnlocked(dataset.edition.season);
  if (calculation.kind === 'incomplete')
    return <NextInputPrompt missingInput={calculation.missingInput} isUnlocked={isUnlocked} />;

  const { query } = calculation;
  const fluid = formatFluid(query, getBrandName(dataset, query.fluidId));
  return (
    <View>
      <ResultSummary
        calculation={calculation}
        isUnlocked={isUnlocked}
        action={isUnlocked ? <StartTimerButton /> : <SubscribeButton />}
      />
      <AssumptionsRow assumptions={`${fluid} · ${FLAP_LABELS[query.flaps].toLowerCase()}`} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dock: {
    maxHeight: '60%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.outline}, 0 -6px 16px ${colors.shadow}`,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  promptIcon: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
  assumptions: {
    paddingVertical: SPACING.xs,
    gap: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.minimum,
  },
  flexible: { flex: 1 },
}));
