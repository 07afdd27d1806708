import { preventUnitBreaks } from './preventUnitBreaks';

it.each(['−6 °C', '76 %', '115 kt', '1 l/m²'])('joins the number and unit of "%s"', (text) => {
  expect(preventUnitBreaks(`at ${text} or more`)).toBe(`at ${text.replace(' ', '\u00a0')} or more`);
});

it('keeps the space between a number and an ordinary word', () => {
  expect(preventUnitBreaks('Table 53 lists 2 gallons')).toBe('Table 53 lists 2 gallons');
});
