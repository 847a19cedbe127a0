import { getSubmissionBounds, moveRangeEnd } from '../dayRange';

describe('getSubmissionBounds', () => {
  it('spans from local midnight on firstDay to local midnight after lastDay', () => {
    expect(getSubmissionBounds({ firstDay: '2027-01-30', lastDay: '2027-01-31' })).toEqual({
      submittedFrom: new Date(2027, 0, 30).toISOString(),
      submittedBefore: new Date(2027, 1, 1).toISOString(),
    });
  });

  it('has no bounds for all time', () => {
    expect(getSubmissionBounds(null)).toEqual({});
  });
});

describe('moveRangeEnd', () => {
  it.each([
    ['firstDay', '2027-01-01', { firstDay: '2027-01-01', lastDay: '2027-01-10' }],
    ['firstDay', '2027-01-20', { firstDay: '2027-01-20', lastDay: '2027-01-20' }],
    ['lastDay', '2027-01-20', { firstDay: '2027-01-05', lastDay: '2027-01-20' }],
    ['lastDay', '2027-01-01', { firstDay: '2027-01-01', lastDay: '2027-01-01' }],
  ])('keeps the ends ordered when %s moves to %s', (end, day, expectedRange) => {
    const dayRange = { firstDay: '2027-01-05', lastDay: '2027-01-10' };

    expect(moveRangeEnd(dayRange, end, day)).toEqual(expectedRange);
  });
});
