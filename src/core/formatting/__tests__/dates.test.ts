import { runInThisContext } from 'node:vm';

import { parseISO } from 'date-fns/parseISO';

import {
  formatDate,
  formatDateTime,
  formatDayAndTime,
  formatIsoDate,
  formatRecency,
} from '../dates';

const ORIGINAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  // Jest gives each test file a copy of process.env, and only the real one changes the zone.
  runInThisContext('process.env').TZ = timeZone;
}

afterAll(() => setTimeZone(ORIGINAL_TIME_ZONE));

describe.each(['Australia/Sydney', 'Australia/Adelaide', 'Australia/Perth'])(
  'in %s',
  (timeZone) => {
    beforeAll(() => setTimeZone(timeZone));

    // Daylight saving starts on the first of these days and ends on the second.
    describe.each([
      ['2026-10-04', '4 Oct 2026'],
      ['2027-04-04', '4 Apr 2027'],
    ])('the date answer %s', (isoDate, expectedText) => {
      it('round-trips through the picker’s Date', () => {
        expect(formatIsoDate(parseISO(isoDate))).toBe(isoDate);
      });

      it.each(['00:00', '02:30', '23:59'])('is stored for a pick at %s', (time) => {
        expect(formatIsoDate(new Date(`${isoDate}T${time}`))).toBe(isoDate);
      });

      it('is shown as the same day', () => {
        expect(formatDate(isoDate)).toBe(expectedText);
      });
    });
  },
);

it.each([
  ['Australia/Sydney', '2026-10-03T15:59:00Z', '4 Oct 2026, 1:59\u00a0am'],
  ['Australia/Sydney', '2026-10-03T16:00:00Z', '4 Oct 2026, 3:00\u00a0am'],
  ['Australia/Adelaide', '2026-10-03T16:29:00Z', '4 Oct 2026, 1:59\u00a0am'],
  ['Australia/Adelaide', '2026-10-03T16:30:00Z', '4 Oct 2026, 3:00\u00a0am'],
  ['Australia/Perth', '2026-10-03T15:59:00Z', '3 Oct 2026, 11:59\u00a0pm'],
])('in %s shows the timestamp %s as %s', (timeZone, timestamp, expectedText) => {
  setTimeZone(timeZone);

  expect(formatDateTime(timestamp)).toBe(expectedText);
});

describe('at noon on the day after daylight saving starts', () => {
  const now = new Date('2026-10-05T12:00:00+11:00');

  beforeAll(() => setTimeZone('Australia/Sydney'));

  it.each([
    ['2026-10-05T11:59:30+11:00', 'Just now'],
    ['2026-10-05T11:58:00+11:00', '2 min ago'],
    ['2026-10-05T00:05:00+11:00', '12:05\u00a0am'],
    ['2026-10-04T00:05:00+10:00', 'Yesterday'],
    ['2026-10-03T23:55:00+10:00', '3 Oct'],
    ['2025-12-31T12:00:00+11:00', '31 Dec 2025'],
    ['2026-10-06T12:00:00+11:00', '6 Oct'],
  ])('formatRecency shows %s as "%s"', (timestamp, expectedText) => {
    expect(formatRecency(timestamp, now)).toBe(expectedText);
  });

  it.each([
    ['2026-10-05T07:15:00+11:00', 'today at 7:15\u00a0am'],
    ['2026-10-04T00:05:00+10:00', 'yesterday at 12:05\u00a0am'],
    ['2026-10-06T07:15:00+11:00', '6 Oct 2026 at 7:15\u00a0am'],
  ])('formatDayAndTime shows %s as "%s"', (timestamp, expectedText) => {
    expect(formatDayAndTime(timestamp, now)).toBe(expectedText);
  });
});
