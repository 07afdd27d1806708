import { describeWeatherGroup } from './describeWeatherGroup';

it.each([
  ['-SHSNRA', 'Light snow and rain'],
  ['+FZDZ', 'Heavy freezing drizzle'],
  ['BLSN', 'Blowing snow'],
  ['SNXX', null],
])('describes %s as %s', (group, expected) => {
  expect(describeWeatherGroup(group)).toBe(expected);
});
