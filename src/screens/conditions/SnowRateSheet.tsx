import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ListGroup } from '../../components/ListGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { selectConditionsInput } from '../../services/conditions/conditionsSelectors';
import { changeConditions } from '../../services/conditions/conditionsThunks';
import { parseSnowRate, SNOW_RATE_UNIT } from '../../services/conditions/snowRate';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import type { RootScreenProps } from '../navigation/routes';

export function SnowRateSheet({ navigation, route }: RootScreenProps<'SnowRateSheet'>): ReactElement {
  const { target } = route.params;
  const dispatch = useAppDispatch();
  const savedRate = useAppSelector((state) => selectConditionsInput(state, target).snowRate);
  const [text, setText] = useState(savedRate === null ? '' : String(savedRate));
  const snowRate = parseSnowRate(text);

  function applySnowRate(nextRate: number | null): void {
    dispatch(changeConditions(target, { snowRate: nextRate }));
    navigation.goBack();
  }

  return (
    <Sheet
      title="Measured snow rate"
      onClose={navigation.goBack}
      footer={
        <>
          <Button
            label="Use this rate"
            isDisabled={snowRate === null}
            onPress={() => applySnowRate(snowRate)}
          />
          {savedRate !== null && (
            <Button variant="secondary" label="Remove rate" onPress={() => applySnowRate(null)} />
          )}
        </>
      }
    >
      <ScrollContent>
        <TextField
          label="Rate"
          unit={SNOW_RATE_UNIT}
          hint="Optional. It counts only if it means heavier snow than the visibility does."
          error={text.trim() !== '' && snowRate === null ? 'Enter a number, such as 12 or 7.5.' : null}
          keyboardType="decimal-pad"
          value={text}
          onChangeText={setText}
        />
        <ListGroup title="Intensity by rate">
          <DetailRow label="Very light" value={`under 4 ${SNOW_RATE_UNIT}`} />
          <DetailRow label="Light" value={`4 to under 10 ${SNOW_RATE_UNIT}`} />
          <DetailRow label="Moderate" value={`10 to 25 ${SNOW_RATE_UNIT}`} />
          <DetailRow label="Heavy" value={`over 25 ${SNOW_RATE_UNIT}`} />
        </ListGroup>
      </ScrollContent>
    </Sheet>
  );
}
