import { buildField } from '../../../../test/factories/forms';
import { formatAnswer } from '../answerText';

it.each([
  ['text', ' 2027-01-03\n', '2027-01-03'],
  ['date', '2027-01-03', '3 Jan 2027'],
  ['number', 1985, '1985'],
  ['number', 0, '0'],
  ['multi_choice', ['Shed', 'Fencing'], 'Shed, Fencing'],
  ['multi_choice', ['Shed, steel', 'Fencing'], 'Shed, steel; Fencing'],
  ['gps_point', { lat: -35.712, lon: 150.1773, accuracyM: 3.2 }, '35.7120° S, 150.1773° E · ±4 m'],
])('formats the %s answer %j', (type, answer, expectedText) => {
  expect(formatAnswer(buildField({ type }), answer)).toBe(expectedText);
});
