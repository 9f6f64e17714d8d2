import {
  formatPhotoCitation,
  formatReportDate,
  formatReportTime,
  joinLines,
} from './reportFormats';

const PARIS_MIDNIGHT = '2026-06-30T22:05:00.000Z';

describe('report formats', () => {
  it.each([
    ['en', '1 July 2026'],
    ['fr', '1er juillet 2026'],
  ])("writes the date of the firm's time zone in %s", (language, expected) => {
    expect(formatReportDate(PARIS_MIDNIGHT, { language, timeZone: 'Europe/Paris' })).toBe(expected);
  });

  it.each([
    ['en', '00:05'],
    ['fr', '0\u00A0h\u00A005'],
  ])("writes the time of the firm's time zone in %s", (language, expected) => {
    expect(formatReportTime(PARIS_MIDNIGHT, { language, timeZone: 'Europe/Paris' })).toBe(expected);
  });

  it.each([
    [[3], 'en', 'Photo 3'],
    [[3, 4], 'en', 'Photos 3 and 4'],
    [[1, 3, 4, 5, 9], 'fr', 'Photos 1, 3 à 5 et 9'],
  ])('cites %j in %s as %j', (photoNumbers, language, expected) => {
    expect(formatPhotoCitation(photoNumbers, language)).toBe(expected);
  });

  it('joins the lines of an address without doubling a comma', () => {
    expect(joinLines('Flat 2,\n14 Mill Lane \n\nBristol')).toBe('Flat 2, 14 Mill Lane, Bristol');
  });
});
