import { getExportFileName, getReportFileName } from '../exportFileNames';

const WEEK = { firstDay: '2027-01-02', lastDay: '2027-01-08' };
const EXPORT = { formName: 'Damage', format: 'geojson', dayRange: WEEK, today: '2027-01-09' };

describe('getExportFileName', () => {
  it.each([
    [null, 'Damage to 2027-01-09.geojson'],
    [{ firstDay: '2027-01-08', lastDay: '2027-01-08' }, 'Damage 2027-01-08.geojson'],
    [WEEK, 'Damage 2027-01-02 to 2027-01-08.geojson'],
  ])('names dayRange=%j', (dayRange, expectedName) => {
    expect(getExportFileName({ ...EXPORT, dayRange })).toBe(expectedName);
  });

  it('fits the longest form name in 255 bytes', () => {
    const fileName = getExportFileName({ ...EXPORT, formName: '🔥'.repeat(200) });

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('truncates between surrogate pairs', () => {
    const fileName = getExportFileName({ ...EXPORT, formName: '🔥'.repeat(200) });

    expect(fileName.isWellFormed()).toBe(true);
  });
});

describe('getReportFileName', () => {
  it.each([
    ['Nguyễn’s Café', 'Nguyễn’s Café'],
    ['Unit 2/14 St. Kilda Rd', 'Unit 2-14 St. Kilda Rd'],
    ['Shed: "north"?', 'Shed- -north-'],
    ['Lot 4 [rear]', 'Lot 4 rear'],
    ['../../escape', '-..-escape'],
    ['.hidden', 'hidden'],
    ['[]', 'Unnamed'],
  ])('turns siteLabel=%j into %j', (siteLabel, expectedTitle) => {
    expect(getReportFileName(siteLabel)).toBe(`${expectedTitle} site report.pdf`);
  });
});
