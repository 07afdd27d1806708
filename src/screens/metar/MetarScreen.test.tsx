import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { getResultCard } from '../../../test/calculatorActions';
import { advanceClock, renderApp, setDevice, type TestAppOptions } from '../../../test/renderApp';
import { getTimerRing, renderRunningTimer } from '../../../test/timerActions';
import { enterText, pressControl } from '../../../test/userActions';
import { MINUTE_MS } from '../../services/clock/Clock';

const SNOW_REPORT = 'CYUL 090500Z 04014KT 1SM -SN DRSN OVC009 M06/M08 A2968';
const RAIN_REPORT = 'CYUL 090500Z 04014KT 5SM -RA OVC009 M01/M02 A2968';

async function openWithReport(reportText: string, options?: TestAppOptions) {
  const services = await renderApp(options);
  services.clipboard.writeText(reportText);
  await pressControl('button', 'Use METAR');
  await pressControl('button', 'Paste');
  return services;
}

it('disables Apply for snow until day or night is chosen', async () => {
  await openWithReport(SNOW_REPORT);

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('explains the suggested snow intensity', async () => {
  await openWithReport(SNOW_REPORT);
  await pressControl('radio', 'Night');

  expect(screen.getByText('Reported light; 1 SM at night counts as moderate.')).toBeOnTheScreen();
});

it('fills in the calculator', async () => {
  await openWithReport(SNOW_REPORT);
  await pressControl('radio', 'Night');
  await pressControl('button', 'Apply');

  expect(getResultCard().getByText('0:25–0:45')).toBeOnTheScreen();
});

it('passes the blowing snow caution to the result', async () => {
  await openWithReport(SNOW_REPORT);
  await pressControl('radio', 'Night');

  await pressControl('button', 'Apply');

  expect(getResultCard().getByText(/Blowing snow/)).toBeOnTheScreen();
});

it('shortens a running timer through "Weather changed"', async () => {
  await renderRunningTimer();
  await pressControl('button', 'Weather changed');
  await pressControl('button', 'Use METAR');
  await enterText('METAR or SPECI', SNOW_REPORT);
  await pressControl('button', 'Apply');
  await pressControl('button', 'Confirm weather');

  expect(getTimerRing().getByText('25:00')).toBeOnTheScreen();
});

it('applies the weather that an answer gives', async () => {
  await openWithReport(RAIN_REPORT);
  await pressControl('radio', 'Yes');
  await pressControl('button', 'Apply');

  expect(getResultCard().getByText('0:15–0:30')).toBeOnTheScreen();
});

it('says why heavy rain on a cold-soaked wing has no time', async () => {
  await openWithReport('CYUL 090500Z 04014KT 2SM +RA OVC009 04/03 A2968');

  await pressControl('radio', 'Yes');

  expect(screen.getByText(/^No table covers heavy rain or drizzle/)).toBeOnTheScreen();
});

it('clears the earlier weather when only the temperature is applied', async () => {
  await openWithReport(RAIN_REPORT, { conditions: LIGHT_SNOW });
  await pressControl('button', 'Apply temperature only');

  expect(getResultCard().getByText('Choose the weather')).toBeOnTheScreen();
});

it('discards an answer when the report changes', async () => {
  await openWithReport(RAIN_REPORT);
  await pressControl('radio', 'No');
  await enterText('METAR or SPECI', RAIN_REPORT.replace('M01', 'M02'));

  expect(screen.getByRole('radio', { name: 'No' })).not.toBeChecked();
});

it('marks a report that becomes old while it is shown', async () => {
  const services = await openWithReport(SNOW_REPORT);
  expect(screen.getByText('12 min old')).toBeOnTheScreen();
  await advanceClock(services, 49 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Apply old report' })).toBeOnTheScreen();
});

it('names an unreadable group', async () => {
  await openWithReport(SNOW_REPORT.replace('DRSN', 'FZDX'), { conditions: LIGHT_SNOW });

  expect(screen.getByText('Not understood: FZDX')).toBeOnTheScreen();
});

it('disables Apply for a report with an unreadable group', async () => {
  await openWithReport(SNOW_REPORT.replace('DRSN', 'FZDX'), { conditions: LIGHT_SNOW });

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('refuses a TAF with the reason', async () => {
  await openWithReport('TAF CYUL 090440Z 0906/1006 04015KT 1SM -SN OVC008');

  expect(screen.getByText(/need observed weather, not a forecast/)).toBeOnTheScreen();
});

it('reads the station that is chosen among several', async () => {
  await openWithReport(`${SNOW_REPORT}\nCYOW 090500Z 05010KT 3SM -FZRA OVC012 M02/M03 A2970`);
  await pressControl('radio', 'CYOW');

  expect(screen.getByText('-FZRA')).toBeOnTheScreen();
});

it('keeps the text when reading the clipboard fails', async () => {
  const services = await openWithReport(SNOW_REPORT);
  services.clipboard.readText = () => Promise.reject(new Error('Access denied'));
  await pressControl('button', 'Paste');

  expect(screen.getByText('The clipboard could not be read.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(SNOW_REPORT)).toBeOnTheScreen();
});

it('keeps the report and the answers when a tablet rotates', async () => {
  await openWithReport(SNOW_REPORT, { deviceName: 'tabletPortrait' });
  await pressControl('radio', 'Night');
  setDevice('tabletLandscape');

  expect(screen.getByText('Moderate snow')).toBeOnTheScreen();
});
