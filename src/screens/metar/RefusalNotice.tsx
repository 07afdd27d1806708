import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { MAX_METAR_TEXT_LENGTH, type MetarRefusalReason } from '../../services/metar/decodeMetar';

const REFUSAL_TEXTS = {
  tooLong: {
    title: 'This text is too long',
    message: `The limit is ${MAX_METAR_TEXT_LENGTH} characters. Paste only the report that you need.`,
  },
  forecast: {
    title: 'This is a TAF',
    message: 'Holdover times need observed weather, not a forecast. Paste the latest METAR or SPECI.',
  },
  notMetar: {
    title: 'No METAR found',
    message: 'A report starts with the station and time, such as ENGM 090450Z.',
  },
  invalidTime: {
    title: 'The report time is not valid',
    message: 'Check the day, hour and minute after the station, such as 090450Z.',
  },
};

export function RefusalNotice({ reason }: { reason: MetarRefusalReason }): ReactElement | null {
  // The screen asks for the station instead.
  if (reason === 'severalStations') return null;
  if (reason === 'empty') {
    return (
      <EmptyState
        icon="text-box-search-outline"
        title="Paste the latest report"
        message="It gives the temperature, weather and intensity for you to check and apply."
      />
    );
  }
  return <Banner tone="error" {...REFUSAL_TEXTS[reason]} />;
}
