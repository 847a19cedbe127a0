import { normalizeInviteCode, parseInviteQrPayload } from '../inviteCode';

describe('normalizeInviteCode', () => {
  it.each([
    'abcd2345',
    'ABCD 2345',
    'abcd-2345',
    'ABCD\u20132345',
    ' ABCD\u00a02345\n',
    'invite:ABCD2345',
  ])('normalises %j', (text) => {
    expect(normalizeInviteCode(text)).toBe('ABCD2345');
  });
});

describe('parseInviteQrPayload', () => {
  it('returns the code of an invite payload', () => {
    expect(parseInviteQrPayload('invite:abcd2345')).toBe('ABCD2345');
  });

  it.each(['ABCD2345', 'invite:ABCD', 'invite:../admin', 'https://example.org'])(
    'returns null for %j',
    (payload) => {
      expect(parseInviteQrPayload(payload)).toBeNull();
    },
  );
});
