import { getOppositeDesignator } from './designator';

describe('getOppositeDesignator', () => {
  it.each([
    ['01L', '19R'],
    ['18', '36'],
    ['36', '18'],
    ['25C', '07C'],
    ['47', null],
    ['07/25', null],
  ])('maps %s to %s', (designator, expected) => {
    expect(getOppositeDesignator(designator)).toBe(expected);
  });
});
