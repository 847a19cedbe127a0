import { listHistoryEvents } from '../surveyHistory';

describe('listHistoryEvents', () => {
  it('lists events newest first, even when the phone’s clock went backwards', () => {
    const rejection = { rejectedAt: '2027-01-08T02:00:00Z' };
    const original = { submittedAt: '2027-01-08T01:00:00Z', rejection };
    const correction = { submittedAt: '2001-01-01T00:00:00Z', rejection: null };

    expect(listHistoryEvents([original, correction])).toEqual([
      { kind: 'resubmitted', submission: correction, isCurrent: true },
      { kind: 'rejected', rejection },
      { kind: 'submitted', submission: original, isCurrent: false },
    ]);
  });
});
