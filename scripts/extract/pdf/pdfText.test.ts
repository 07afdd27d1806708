import { joinTextItems } from './pdfText';

function createItem(str, { height = 9, hasEOL = false } = {}) {
  return { str, height, hasEOL, width: 40, transform: [height, 0, 0, height, 100, 500] };
}

it('separates a footnote mark from the time that it follows', () => {
  const items = [createItem('0:25 - 1:00'), createItem('9,11', { height: 6 })];

  expect(joinTextItems(items)).toMatchObject({ text: '0:25 - 1:00', marks: [9, 11] });
});

it('keeps slightly smaller digits as text', () => {
  const items = [createItem('0 °C', { hasEOL: true }), createItem('32', { height: 7 })];

  expect(joinTextItems(items)).toMatchObject({ text: '0 °C 32', marks: [] });
});

it('joins a name that wraps after its hyphen', () => {
  expect(joinTextItems([createItem('AD-', { hasEOL: true }), createItem('49')]).text).toBe('AD-49');
});

it('returns null for white space', () => {
  expect(joinTextItems([createItem(' ')])).toBeNull();
});
