import { escapeHeadingMarkers, findUnresolvedPlaceholders, parseReportBody } from './reportBody';

describe('parseReportBody', () => {
  it.each(['\n', '\r\n', '\r'])('reads each kind of block with the line ending %j', lineEnding => {
    const lines = ['# Findings', 'One', 'Two', '', '', 'Three', '## Kitchen', '- A stain'];

    expect(parseReportBody(lines.join(lineEnding))).toEqual([
      { kind: 'heading', text: 'Findings' },
      { kind: 'paragraph', text: 'One\nTwo' },
      { kind: 'paragraph', text: 'Three' },
      { kind: 'subheading', text: 'Kitchen' },
      { kind: 'listItem', text: 'A stain' },
    ]);
  });

  it.each(['#4 was on the door', '-5 °C outside', 'Flat # 2'])('keeps %j as text', text => {
    expect(parseReportBody(text)).toEqual([{ kind: 'paragraph', text }]);
  });

  it('omits a heading that has no text', () => {
    expect(parseReportBody('# \n\n#')).toEqual([]);
  });

  it('reads an escaped heading marker as text', () => {
    const body = escapeHeadingMarkers('# 4 on the door');

    expect(parseReportBody(body)).toEqual([{ kind: 'paragraph', text: '# 4 on the door' }]);
  });
});

describe('findUnresolvedPlaceholders', () => {
  it('returns the offsets and label of each placeholder', () => {
    expect(findUnresolvedPlaceholders('At [time]\r\nà [heure d’arrivée].')).toEqual([
      { start: 3, end: 9, label: 'time' },
      { start: 13, end: 30, label: 'heure d’arrivée' },
    ]);
  });

  it.each(['[sic]', '[…]', '[...]', '[2019] EWHC 12', '[ ]', '[one\ntwo]'])('ignores %j', body => {
    expect(findUnresolvedPlaceholders(body)).toEqual([]);
  });
});
