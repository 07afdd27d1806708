import { findSyntaxErrors } from './nativeSyntax';

describe.each([
  ['Counter.swift', 'func', 'let'],
  ['Counter.kt', 'fun', 'val'],
])('%s', (filePath, functionKeyword, constantKeyword) => {
  const sourceText = `class Counter {\n  ${functionKeyword} count() {\n    ${constantKeyword} total = max(1, 2)\n  }\n}\n`;

  it('accepts valid source', () => {
    expect(findSyntaxErrors(filePath, sourceText)).toEqual([]);
  });

  it('reports the line of an unexpected token', () => {
    expect(findSyntaxErrors(filePath, sourceText.replace('2)', '2))'))).toContain(
      `${filePath}:3: syntax error`,
    );
  });

  it('reports a missing closing brace', () => {
    expect(findSyntaxErrors(filePath, sourceText.slice(0, -2))).not.toEqual([]);
  });
});
