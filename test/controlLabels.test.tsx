import { isHiddenFromAccessibility } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../dev/fakes/sampleRecords';
import { renderApp } from './renderApp';
import { getLabel, getText, listHostElements, sweepScreens } from './screenSweep';
import { createSampleTexts } from './storedSample';
import { enterText, pressControl } from './userActions';

const openTab = (name) => () => pressControl('tab', name);
const chooseOption = (name) => () => pressControl('radio', name);
const typeText = (label, text) => () => enterText(label, text);

const METAR_STEPS = [
  'Use METAR',
  typeText('METAR or SPECI', 'CYUL 090500Z 04014KT 1SM -SN OVC009 M06/M08 A2968'),
  chooseOption('Night'),
];

describe('every control has a role and a label', () => {
  const hasImplicitRole = ({ type }) => type === 'TextInput';
  // Pressable passes `onClick` to its host view.
  const isControl = (element) => hasImplicitRole(element) || element.props.onClick || element.props.onPress;
  const hasRole = (element) =>
    hasImplicitRole(element) || element.props.role || element.props.accessibilityRole;

  function listIncompleteControls() {
    const cache = new WeakMap();
    const controls = listHostElements().filter(
      (element) => isControl(element) && !isHiddenFromAccessibility(element, { cache }),
    );
    expect(controls).not.toHaveLength(0);
    return controls
      .filter((control) => !hasRole(control) || !getLabel(control))
      .map((control) => `${control.type}: ${getLabel(control) ?? getText(control)}`);
  }

  it('during the first launch', async () => {
    await renderApp({ textsByKey: {} });

    expect(await sweepScreens(['Accept and continue', 'Save aircraft'], listIncompleteControls)).toEqual([]);
  });

  it('in the subscription offer', async () => {
    await renderApp({ conditions: LIGHT_SNOW, entitlement: null });

    expect(await sweepScreens(['Subscribe', 'Restore purchase'], listIncompleteControls)).toEqual([]);
  });

  it.each([
    ['the sheets of the HOT tab', [chooseOption('Mixed, other'), 'Close', 'Snow rate', 'Close', /^Brand/]],
    ['the aircraft sheets', [/^Aircraft/, 'Edit A320', 'Delete aircraft']],
    ['the result and its table', [/^Notes/, /^Open Table/]],
    ['the METAR and visibility screens', [...METAR_STEPS, 'Apply', 'Enter visibility']],
    ['the start sheet', ['Start timer', /^Set UTC time/]],
    ['the Timer tab', [openTab('Timer'), /^Start, /, 'Close', /^Report details/, 'Close', 'Weather changed']],
    ['the log', [openTab('Timer'), 'Log', /WCK401/, 'Delete']],
    ['the SNOWTAM tab', [openTab('SNOWTAM'), /^ENGM,/, /code 2,/]],
    [
      'the fluid reference',
      [openTab('Reference'), /LAUNCH, Type IV/, /^How to apply it/, /^Two-step, below 0 to −3/],
    ],
    ['the reference lists', [openTab('Reference'), /^Qualified fluids/, 'Back', /^Tables/, 'Back', /^Terms/]],
    [
      'the operator rules',
      [openTab('Settings'), /^Operator rules,/, /^Ops e-mail/, 'Close', /^Warning lead/],
    ],
    ['the crew settings', [openTab('Settings'), /^Aircraft,/, 'Back', /^Alerts,/, 'Back', /^Units/]],
    [
      'the other settings',
      [openTab('Settings'), /^Guidelines,/, 'Back', /^About,/, 'Open-source licences', /^Inter/],
    ],
  ])('in %s', async (_description, steps) => {
    await renderApp({ textsByKey: createSampleTexts() });

    expect(await sweepScreens(steps, listIncompleteControls)).toEqual([]);
  });
});
