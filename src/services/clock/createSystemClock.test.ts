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

describe('getUtcOffsetMinutes', () => {
  const { DateTimeFormat } = Intl;

  /** As on Hermes, only a new `Intl.DateTimeFormat` uses `timeZone`; `Date` does not. */
  function setDeviceTimeZone(timeZone: string, overrides = {}) {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, ...overrides, timeZone }),
      );
  }

  afterEach(() => jest.mocked(Intl.DateTimeFormat).mockRestore());

  it.each([
    ['UTC', '2027-01-09T05:12:59.999Z', 0],
    ['America/St_Johns', '2027-01-01T02:00:00Z', -210],
    ['Pacific/Chatham', '2026-12-31T23:59:30Z', 825],
    ['Europe/Oslo', '2027-03-28T00:59:59Z', 60],
    ['Europe/Oslo', '2027-03-28T01:00:00Z', 120],
  ])('in %s at %s returns %i', (timeZone, time, expectedMinutes) => {
    setDeviceTimeZone(timeZone);

    expect(createSystemClock().getUtcOffsetMinutes(Date.parse(time))).toBe(expectedMinutes);
  });

  it('reads a midnight that is formatted as hour 24', () => {
    setDeviceTimeZone('Europe/Oslo', { hourCycle: 'h24' });

    expect(createSystemClock().getUtcOffsetMinutes(Date.parse('2027-01-09T23:30:00Z'))).toBe(60);
  });

  it.each(['2027-01-09T23:30:00Z', '2027-01-09T11:30:00Z', '2027-01-09T14:30:00Z'])(
    'reads %s on a device that imposes its 12-hour clock',
    (time) => {
      setDeviceTimeZone('Europe/Oslo', { hourCycle: 'h12' });

      expect(createSystemClock().getUtcOffsetMinutes(Date.parse(time))).toBe(60);
    },
  );

  it('uses the offset of Date when the device imposes another calendar', () => {
    const date = new Date('2027-01-09T05:12:00Z');
    setDeviceTimeZone('Europe/Oslo', { calendar: 'buddhist' });

    expect(createSystemClock().getUtcOffsetMinutes(date.getTime())).toBeCloseTo(-date.getTimezoneOffset());
  });

  it('follows a time zone change without a restart', () => {
    const timeMs = Date.parse('2027-01-09T05:12:00Z');
    setDeviceTimeZone('Europe/Oslo');
    const clock = createSystemClock();
    clock.getUtcOffsetMinutes(timeMs);

    setDeviceTimeZone('America/Toronto');
    jest.advanceTimersByTime(15_000);

    expect(clock.getUtcOffsetMinutes(timeMs)).toBe(-300);
  });
});
