import { getNumberInputMessage, parseNumberInput, toggleSign } from '../numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['0', 0],
    [' 12 ', 12],
    ['+7', 7],
    ['007', 7],
    ['-0.05', -0.05],
    ['\u22123', -3],
    ['\u20133', -3],
    ['.5', 0.5],
    ['5.', 5],
    ['1,5', 1.5],
    ['0,500', 0.5],
    ['1.500', 1.5],
    ['1234,567', 1234.567],
    ['1,500.25', 1500.25],
    ['1,500,000', 1_500_000],
    ['1 500', 1500],
    ['1\u00a0500,5', 1500.5],
    ['１２', 12],
  ])('reads "%s" as %d', (text, expectedNumber) => {
    expect(parseNumberInput(text)).toBe(expectedNumber);
  });

  it.each(['', ' ', '-', '.', '1.2.3', '1,2,3', '1 5', '3-4', '12 m', '0x10', '1e3', 'Infinity'])(
    'refuses "%s"',
    (text) => {
      expect(parseNumberInput(text)).toBeNull();
    },
  );

  it.each(['1,500', '-12,250'])('does not guess the meaning of "%s"', (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });
});

it('names both readings of an ambiguous number', () => {
  expect(getNumberInputMessage('12,250')).toContain('12250 or 12.25');
});

it.each([
  ['', '-'],
  ['-', ''],
  ['0.5', '-0.5'],
  ['+2', '-2'],
  ['-1,5', '1,5'],
])('toggles the sign of "%s" to "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
