import { createSystemClock } from './createSystemClock';

beforeEach(() => jest.useFakeTimers({ now: 10_400 }));

it('ticks at whole seconds', () => {
  const clock = createSystemClock();
  const tickTimes = [];
  clock.subscribeToTicks(() => tickTimes.push(clock.getNowMs()));

  jest.advanceTimersByTime(2000);

  expect(tickTimes).toEqual([11_000, 12_000]);
});

it('stops its timer when the last listener unsubscribes', () => {
  const unsubscribe = createSystemClock().subscribeToTicks(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
