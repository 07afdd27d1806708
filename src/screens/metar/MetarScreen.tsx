import { useState, type ReactElement } from 'react';

import { Panes } from '../../components/Panes';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLayout } from '../../components/useLayout';
import { MINUTE_MS } from '../../services/clock/Clock';
import {
  selectConditionsDataset,
  selectConditionsInput,
} from '../../services/conditions/conditionsSelectors';
import { decodeMetar } from '../../services/metar/decodeMetar';
import type { MetarAnswer, MetarAnswers } from '../../services/metar/metarQuestions';
import { suggestConditions } from '../../services/metar/suggestConditions';
import { useAppSelector } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';
import { useClockValue } from '../shared/useClockValue';
import { ApplyButton } from './ApplyButton';
import { MetarInput } from './MetarInput';
import { OutcomeCard } from './OutcomeCard';
import { QuestionCard } from './QuestionCard';
import { QUESTION_TEXTS } from './questionTexts';
import { RefusalNotice } from './RefusalNotice';
import { ReportHeader } from './ReportHeader';
import { ReportValues } from './ReportValues';

export function MetarScreen({ navigation, route }: RootScreenProps<'Metar'>): ReactElement {
  const { target } = route.params;
  const { hasTwoPanes, hasLargeText } = useLayout();
  // With large text a docked button could be pressed before the suggestion has scrolled into view.
  const isButtonDocked = !hasTwoPanes && !hasLargeText;
  const dataset = useAppSelector((state) => selectConditionsDataset(state, target));
  const formLighting = useAppSelector((state) => selectConditionsInput(state, target).lighting);
  const nowMs = useClockValue((timeMs) => timeMs - (timeMs % MINUTE_MS));
  const [text, setText] = useState('');
  const [station, setStation] = useState<string | null>(null);
  const [answers, setAnswers] = useState<MetarAnswers>({ lighting: formLighting ?? undefined });

  /** Every answer except day or night belongs to one report. */
  function changeReport(nextText: string, nextStation: string | null): void {
    setText(nextText);
    setStation(nextStation);
    setAnswers(({ lighting }) => ({ lighting }));
  }

  const decoded = decodeMetar(text, new Date(nowMs), station);
  const reading = decoded.kind === 'report' && {
    report: decoded,
    ...suggestConditions(dataset, decoded, answers),
  };

  const applyButton = reading && (
    <ApplyButton target={target} report={reading.report} outcome={reading.outcome} nowMs={nowMs} />
  );
  const assessment = (
    <>
      {decoded.kind === 'refusal' && <RefusalNotice reason={decoded.reason} />}
      {reading && (
        <>
          <ReportHeader report={reading.report} nowMs={nowMs} />
          {reading.questions.map((question) => (
            <QuestionCard<MetarAnswer>
              key={question}
              {...QUESTION_TEXTS[question]}
              selectedAnswer={answers[question] ?? null}
              onAnswer={(answer) => setAnswers({ ...answers, [question]: answer })}
            />
          ))}
          <OutcomeCard report={reading.report} outcome={reading.outcome} />
          {!isButtonDocked && applyButton}
        </>
      )}
    </>
  );

  return (
    <Screen title="METAR" onBack={navigation.goBack} footer={isButtonDocked && applyButton}>
      <Panes
        primaryFraction={0.5}
        primary={
          <ScrollContent>
            <MetarInput text={text} onChangeText={(nextText) => changeReport(nextText, station)} />
            {decoded.stations.length > 1 && (
              <QuestionCard
                title="Which station?"
                reason="The text has reports from several stations."
                answers={decoded.stations.map((value) => ({ value, label: value }))}
                selectedAnswer={station}
                onAnswer={(nextStation) => changeReport(text, nextStation)}
              />
            )}
            {!hasTwoPanes && assessment}
            {reading && <ReportValues report={reading.report} />}
          </ScrollContent>
        }
        secondary={hasTwoPanes && <ScrollContent>{assessment}</ScrollContent>}
      />
    </Screen>
  );
}
