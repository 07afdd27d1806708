import { Profiler } from 'react';

import * as appTextModule from '../src/components/AppText';
import * as routeFrameModule from '../src/screens/navigation/RouteFrame';
import { advanceClock } from './renderApp';
import { getTimerRing, renderRunningTimer } from './timerActions';
import { enterText, pressControl } from './userActions';

const { renderRouteFrame } = routeFrameModule;

afterEach(() => {
  jest.spyOn(routeFrameModule, 'renderRouteFrame').mockRestore();
  jest.spyOn(appTextModule, 'AppText').mockRestore();
});

/** Starts a timer and visits every tab. `recordRenders` lists the routes, once per commit, and the texts. */
async function renderProfiledApp() {
  const onRouteRender = jest.fn();
  const textSpy = jest.spyOn(appTextModule, 'AppText');
  jest.spyOn(routeFrameModule, 'renderRouteFrame').mockImplementation((props) => (
    <Profiler id={props.route.name} onRender={onRouteRender}>
      {renderRouteFrame(props)}
    </Profiler>
  ));
  const services = await renderRunningTimer();
  for (const tabName of ['SNOWTAM', 'Reference', 'Settings', 'HOT']) await pressControl('tab', tabName);

  async function recordRenders(action: () => Promise<void>) {
    onRouteRender.mockClear();
    textSpy.mockClear();
    await action();
    return {
      routeNames: onRouteRender.mock.calls.map(([routeName]) => routeName),
      texts: textSpy.mock.calls.map(([props]) => String(props.children)),
    };
  }
  return { services, recordRenders };
}

describe('one commit that renders no hidden screen', () => {
  it.each([
    ['a temperature step', 'button', 'Colder'],
    ['a weather tap', 'radio', 'Freezing fog'],
  ])('follows %s', async (_description, role, name) => {
    const { recordRenders } = await renderProfiledApp();

    const { routeNames } = await recordRenders(() => pressControl(role, name));

    expect(routeNames).toEqual(['HoldoverTab', 'Tabs']);
  });

  it('follows a keystroke in the brand search', async () => {
    const { recordRenders } = await renderProfiledApp();
    await pressControl('button', /^Brand/);

    const { routeNames } = await recordRenders(() => enterText('Search brand or maker', 's'));

    expect(routeNames).toEqual(['BrandSheet']);
  });

  it('follows a keystroke in the Reference search', async () => {
    const { recordRenders } = await renderProfiledApp();
    await pressControl('tab', 'Reference');

    const { routeNames } = await recordRenders(() => enterText('Search the reference', 's'));

    expect(routeNames).toEqual(['ReferenceIndex', 'ReferenceTab', 'Tabs']);
  });
});

describe('a tick', () => {
  it('renders only the countdown bar on another tab', async () => {
    const { services, recordRenders } = await renderProfiledApp();

    const { routeNames } = await recordRenders(() => advanceClock(services, 1000));

    expect(routeNames).toEqual(['Tabs']);
  });

  it('renders only the countdown on the Timer tab', async () => {
    const { services, recordRenders } = await renderProfiledApp();
    await pressControl('tab', 'Timer');

    const { texts } = await recordRenders(() => advanceClock(services, 1000));

    expect(texts).toEqual(['54:59']);
  });
});

describe('a change of tab', () => {
  it('renders only the tab bar', async () => {
    const { recordRenders } = await renderProfiledApp();

    const { texts } = await recordRenders(() => pressControl('tab', 'Timer'));

    expect(new Set(texts)).toEqual(new Set(['HOT', 'Timer', 'SNOWTAM', 'Reference', 'Settings']));
  });

  it('shows the current time without waiting for a tick', async () => {
    const { services } = await renderProfiledApp();
    await advanceClock(services, 90_000);

    await pressControl('tab', 'Timer');

    expect(getTimerRing().getByText('53:30')).toBeOnTheScreen();
  });
});
