import type { Segment } from '../../components/SegmentedControl';
import type { Settings } from '../../services/settings/settings';

export const THEME_SEGMENTS: Segment<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const TEMPERATURE_UNIT_SEGMENTS: Segment<Settings['temperatureUnit']>[] = [
  { value: 'C', label: '°C', accessibilityLabel: 'Celsius' },
  { value: 'F', label: '°F', accessibilityLabel: 'Fahrenheit' },
];

export const VISIBILITY_UNIT_SEGMENTS: Segment<Settings['visibilityUnit']>[] = [
  { value: 'SM', label: 'Statute miles' },
  { value: 'm', label: 'Metres' },
];

export const START_CLOCK_SEGMENTS: Segment<Settings['startClock']>[] = [
  { value: 'utc', label: 'UTC', accessibilityLabel: 'Start in UTC' },
  { value: 'device', label: 'Local', accessibilityLabel: 'Start in local time' },
];

export const END_DISPLAY_SEGMENTS: Segment<Settings['endDisplay']>[] = [
  { value: 'countdown', label: 'Countdown' },
  { value: 'utc', label: 'UTC', accessibilityLabel: 'End in UTC' },
  { value: 'device', label: 'Local', accessibilityLabel: 'End in local time' },
];
