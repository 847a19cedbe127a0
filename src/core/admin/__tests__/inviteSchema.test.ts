import { createInviteSchema } from '../inviteSchema';

function parseInvite(overrides) {
  const values = { role: 'surveyor', maxUses: '20', lastDay: '2027-01-08', ...overrides };
  return createInviteSchema('2027-01-08').safeParse(values);
}

describe('createInviteSchema', () => {
  it('sets expiresAt to the last local millisecond of lastDay', () => {
    const expectedExpiry = new Date(2027, 0, 8, 23, 59, 59, 999).toISOString();

    expect(parseInvite({}).data).toEqual({
      role: 'surveyor',
      maxUses: 20,
      expiresAt: expectedExpiry,
    });
  });

  it.each([
    ['1', 1],
    [' 12 ', 12],
    ['10 000', 10_000],
  ])('reads maxUses=%j as %d', (maxUses, expectedMaxUses) => {
    expect(parseInvite({ maxUses }).data).toMatchObject({ maxUses: expectedMaxUses });
  });

  it.each(['', '0', '-1', '2.5', '10001', 'ten'])('refuses maxUses=%j', (maxUses) => {
    expect(parseInvite({ maxUses }).error.issues).toMatchObject([
      { path: ['maxUses'], message: 'Enter a whole number from 1 to 10000' },
    ]);
  });

  it('refuses a lastDay before today', () => {
    expect(parseInvite({ lastDay: '2027-01-07' }).error.issues).toMatchObject([
      { path: ['lastDay'] },
    ]);
  });
});
