import fc from 'fast-check';
import {
  escapeFormula,
  joinCommonNames,
  splitCommonNames,
  unescapeFormula,
} from '@/systems/import/FormulaEscaping';

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['-5 °C hardy', "'-5 °C hardy"],
  ["'=SUM(A1)", "''=SUM(A1)"],
  ["'Hidcote'", "'Hidcote'"],
])('escapes %s as %s', (text, expectedCell) => {
  expect(escapeFormula(text)).toBe(expectedCell);
});

test('unescapeFormula reverses escapeFormula for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@\t a") }), (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
    { seed: 7 }
  );
});

test('splitCommonNames reverses joinCommonNames for names with semicolons and backslashes', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: fc.constantFrom(...';\\a'), minLength: 1 })),
      (names) => {
        expect(splitCommonNames(joinCommonNames(names))).toEqual(names);
      }
    ),
    { seed: 7 }
  );
});
