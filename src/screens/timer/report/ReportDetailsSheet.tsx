import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl, type Segment } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { selectSessionById } from '../../../services/timer/log/logSlice';
import { saveReportDetails } from '../../../services/timer/log/logThunks';
import { PROCEDURE_LABELS } from '../../../services/timer/report/buildReport';
import { EMPTY_REPORT_DETAILS, type ReportDetails } from '../../../services/timer/session';
import type { RootScreenProps } from '../../navigation/routes';

const MAX_FIELD_LENGTH = 60;

const TEXT_FIELDS = [
  { name: 'flightNumber', label: 'Flight number' },
  { name: 'registration', label: 'Registration' },
  { name: 'airport', label: 'Airport' },
] as const;

const PROCEDURE_SEGMENTS: Segment<ReportDetails['procedure']>[] = [
  { value: null, label: 'Not stated' },
  { value: 'oneStep', label: PROCEDURE_LABELS.oneStep },
  { value: 'twoStep', label: PROCEDURE_LABELS.twoStep },
];

/** Saves however the sheet is closed, so typed text is never lost. */
export function ReportDetailsSheet({
  navigation,
  route,
}: RootScreenProps<'ReportDetailsSheet'>): ReactElement {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const savedDetails = useAppSelector((state) => selectSessionById(state, sessionId)?.reportDetails);
  const [details, setDetails] = useState(savedDetails ?? EMPTY_REPORT_DETAILS);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(saveReportDetails(sessionId, details))),
    [navigation, dispatch, sessionId, details],
  );

  return (
    <Sheet
      title="Report details"
      onClose={navigation.goBack}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <AppText color="textSecondary">Optional. They appear in the e-mail and the log.</AppText>
        {TEXT_FIELDS.map(({ name, label }) => (
          <TextField
            key={name}
            label={label}
            value={details[name]}
            onChangeText={(text) => setDetails({ ...details, [name]: text })}
            maxLength={MAX_FIELD_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ))}
        <AppText aria-hidden variant="captionStrong" color="textSecondary">
          Procedure
        </AppText>
        <SegmentedControl
          accessibilityLabel="Procedure"
          segments={PROCEDURE_SEGMENTS}
          value={details.procedure}
          onChange={(procedure) => setDetails({ ...details, procedure })}
        />
      </ScrollContent>
    </Sheet>
  );
}
