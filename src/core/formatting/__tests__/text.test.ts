import { getInitials, normalizeSearchText } from '../text';

it.each([
  ['first', 'F'],
  ['  first  middle last ', 'FL'],
  ['𠮷 last', '𠮷L'],
])('abbreviates the name %j as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('normalises case, diacritics, apostrophes and spacing for search', () => {
  expect(normalizeSearchText(' O’Neil  Café ')).toBe('oneil cafe');
});
