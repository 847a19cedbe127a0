import { parseApiUrl } from '../apiUrl';

describe('parseApiUrl', () => {
  it('removes surrounding spaces and a trailing slash', () => {
    expect(parseApiUrl(' https://example.org/api/ ', { allowsHttp: false })).toBe(
      'https://example.org/api',
    );
  });

  it.each(['http://example.org', 'example.org', '', undefined])(
    'refuses %p in a release',
    (value) => {
      expect(() => parseApiUrl(value, { allowsHttp: false })).toThrow(/must be an https/);
    },
  );

  it('accepts http in development', () => {
    expect(parseApiUrl('http://localhost:8000', { allowsHttp: true })).toBe(
      'http://localhost:8000',
    );
  });
});
