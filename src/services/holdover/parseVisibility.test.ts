import { parseVisibility } from './parseVisibility';

describe('parseVisibility', () => {
  it.each([
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1½', 1.5],
    ['1\u00a0½', 1.5],
    ['¾', 0.75],
    [' 3 / 4 ', 0.75],
    ['.5', 0.5],
    ['2.', 2],
    ['1.125', 1.125],
    ['M1/4SM', 0.25],
    ['p6sm', 6],
    ['0', 0],
  ])('reads "%s" as %d SM', (text, value) => {
    expect(parseVisibility(text, 'SM')).toEqual({ kind: 'valid', visibility: { value, unit: 'SM' } });
  });

  it.each([
    ['9999', 9999],
    ['0800', 800],
    ['1,200', 1200],
    ['1.200', 1200],
    ['1 200 m', 1200],
    ['1,5 km', 1500],
    ['cavok', 9999],
    ['0000', 0],
  ])('reads "%s" as %d m', (text, value) => {
    expect(parseVisibility(text, 'm')).toEqual({ kind: 'valid', visibility: { value, unit: 'm' } });
  });

  it.each([
    ['800 metres', 'SM', 'm'],
    ['2 miles', 'm', 'SM'],
  ] as const)('prefers the unit in "%s" to the selected %s', (text, selectedUnit, unit) => {
    expect(parseVisibility(text, selectedUnit)).toMatchObject({ visibility: { unit } });
  });

  it('returns empty for whitespace', () => {
    expect(parseVisibility('  ', 'm')).toEqual({ kind: 'empty' });
  });

  it.each(['snow', '-1', '1/0', '11/2', '1.2.3', '1e3', '1 1', 'M2SM'])('rejects "%s"', (text) => {
    expect(parseVisibility(text, 'SM')).toEqual({ kind: 'invalid', error: 'notANumber' });
  });

  it.each(['50', '800', '1,200'])('rejects "%s" as miles', (text) => {
    expect(parseVisibility(text, 'SM')).toEqual({ kind: 'invalid', error: 'looksLikeMetres' });
  });

  it.each(['3', '1.5', '¾'])('rejects "%s" as metres', (text) => {
    expect(parseVisibility(text, 'm')).toEqual({ kind: 'invalid', error: 'looksLikeMiles' });
  });
});
