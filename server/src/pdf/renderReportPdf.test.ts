import { readPdfPages, readPdfText } from '../../../test/helpers/pdfReader';
import {
  buildCase,
  buildDocument,
  buildFinalReport,
  buildFirm,
  buildInventoryItem,
  buildParty,
  buildPhoto,
  buildReport,
  buildVisit,
} from '../../../test/helpers/rowBuilders';
import { buildSnapshot } from '../../../test/helpers/snapshotBuilder';
import { renderReportPdf } from './renderReportPdf';

/** Poppler may separate the letters of slanted text. */
const WATERMARK = /D ?R ?A ?F ?T/;

function renderPdf({ report = buildFinalReport(), ...rows } = {}) {
  const snapshot = buildSnapshot({ report, ...rows });
  return renderReportPdf({ snapshot, snapshotSha256: report.snapshotSha256, images: new Map() });
}

async function renderText(rows) {
  return readPdfText(await renderPdf(rows));
}

function renderBodyText(body) {
  return renderText({ report: buildFinalReport({ body }) });
}

describe('a report PDF', () => {
  it('opens with the letterhead, the title and the case', async () => {
    expect(await renderText()).toContain(
      'Marlow & Finch 2 Corn Street, Bristol 0117 496 0100 · office@example.org ' +
        'Report of findings Water damage at Mill Lane Reference 2026-0001 ' +
        'Client Harbour Lettings Address 14 Mill Lane, Bristol',
    );
  });

  it("words the sign-off in the firm's language and time zone", async () => {
    const firm = buildFirm({ language: 'fr', timeZone: 'Europe/Paris' });

    expect(await renderText({ firm })).toContain(
      'Validé par Olivia Marlow Validé le 10 mars 2026 à 10 h 00',
    );
  });

  it('numbers its pages', async () => {
    const pages = readPdfPages(await renderPdf({ photos: [buildPhoto()] }));

    expect(pages).toEqual([
      expect.stringContaining('Page 1 of 2'),
      expect.stringContaining('Page 2 of 2'),
    ]);
  });

  it('has a watermark on each page of a draft', async () => {
    const pages = readPdfPages(await renderPdf({ report: buildReport(), photos: [buildPhoto()] }));

    expect(pages).toEqual([expect.stringMatching(WATERMARK), expect.stringMatching(WATERMARK)]);
  });

  it('has no watermark when final', async () => {
    expect(await renderText()).not.toMatch(WATERMARK);
  });

  it('discloses that the assistant helped', async () => {
    const text = await renderText({ report: buildFinalReport({ aiAssisted: true }) });

    expect(text).toContain('Drafted with the help of an AI assistant');
  });
});

describe('text', () => {
  it.each([
    'Łucja Wiśniewska, Nguyễn Thị Hồng, Γιώργος Παπαδόπουλος, Дмитрий Ковалёв',
    'Kɔfi Ɛkua',
    '王小明、陳大文',
    '김민준',
    'Արամ Խաչատրյան',
    'ნინო ბერიძე',
    'ኃይሌ ገብረሥላሴ',
    'ⵎⴰⵙⵉⵏⵉⵙⴰ',
    'ᕿᓐᓄᐊᔪᐊᖅ',
    'สมชาย',
    'ແສງ',
    '👍',
    '<b>(2x4) -> \\n</b>',
  ])('prints %j as typed', async body => {
    expect(await renderBodyText(body)).toContain(body);
  });

  it('draws an Arabic surname to the left of the given name', async () => {
    const givenName = 'محمد';
    const surname = 'حسن';

    const text = await renderBodyText(`Mr ${givenName} ${surname} came.`);

    expect(text.match(/\p{Script=Arabic}+/gu)).toEqual([surname, givenName]);
  });

  it('draws a Hebrew surname to the left of the given name', async () => {
    const givenName = 'שרה';
    const surname = 'כהן';

    const text = await renderBodyText(`Mrs ${givenName} ${surname} came.`);

    expect(text.match(/\p{Script=Hebrew}+/gu)).toEqual([surname, givenName]);
  });

  it.each([
    ['Devanagari', 'क', '\u093f'],
    ['Bengali', 'ক', '\u09c7'],
    ['Gurmukhi', 'ਕ', '\u0a3f'],
    ['Gujarati', 'ક', '\u0abf'],
    ['Tamil', 'க', '\u0bc6'],
    ['Malayalam', 'ക', '\u0d46'],
    ['Sinhala', 'ක', '\u0dd9'],
  ])('draws a pre-base vowel of %s before its consonant', async (_script, consonant, vowel) => {
    expect(await renderBodyText(consonant + vowel)).toContain(vowel + consonant);
  });

  it.each([
    ['an accent on an Armenian ligature', '\u0578\u0582\u0301'],
    ['Devanagari marks with no letter', '\u094d\u200d\u093f\u093c'],
    ['a vowel mark on the Allah ligature', '\u0627\u0644\u0644\u0651\u0670\u0647\u0650'],
    ['a Hebrew point with no letter', '\u05b8'],
  ])('prints the text after %s', async (_description, sequence) => {
    expect(await renderBodyText(`${sequence} opened the door.`)).toContain('opened the door.');
  });

  it('prints a narrow no-break space as a space', async () => {
    expect(await renderBodyText('1\u202F250')).toMatch(/1 ?250/);
  });

  it('identifies and explains a character that no font has', async () => {
    expect(await renderBodyText('Mr ᚠ')).toMatch(/Mr \[U\+16A0\].*its Unicode number/);
  });

  it('keeps all of a word that is wider than the page', async () => {
    const word = 'abcdeghijk'.repeat(40);

    expect((await renderBodyText(word)).replaceAll(' ', '')).toContain(word);
  });

  it('never ends a page with a heading or part of a short paragraph', async () => {
    const report = buildFinalReport({ body: '# Heading\nFirst\nSecond\nLast\n'.repeat(40) });

    expect(await renderText({ report })).not.toMatch(/(Heading|First|Second) SHA-256/);
  });
});

describe('tables', () => {
  it('lists the parties', async () => {
    const caseParties = [buildParty({ address: 'Flat 2\nBristol', phone: '07700 900123' })];

    expect(await renderText({ caseParties })).toContain(
      'Dana Whitlock Occupant Flat 2, Bristol 07700 900123',
    );
  });

  it("prints the address of each visit when one differs from the case's", async () => {
    const visits = [buildVisit({ address: '1 Old Road' }), buildVisit()];

    expect(await renderText({ visits })).toMatch(/1 Old Road.*14 Mill Lane, Bristol/);
  });

  it('prints an outcome in a case that is no longer a service', async () => {
    const visits = [buildVisit({ outcome: 'notice_left' })];

    expect(await renderText({ visits })).toContain('Notice left');
  });

  it('lists a service attempt with its outcome and recipient', async () => {
    const spouse = buildParty();
    const visit = buildVisit({
      outcome: 'left_with_person',
      recipientPartyId: spouse.id,
      recipientCapacity: 'Spouse',
      enteredAfterwards: true,
    });
    const caseRow = buildCase({ type: 'service' });

    expect(await renderText({ caseRow, caseParties: [spouse], visits: [visit] })).toMatch(
      /10 March 2026 at 09:00.*Left with someone.*Dana Whitlock \(Spouse\) Entered afterwards/,
    );
  });

  it('totals each currency of the inventory separately', async () => {
    const inventoryItems = ['EUR', 'GBP'].map(currency =>
      buildInventoryItem({ unitValue: { cents: 2_550, currency } }),
    );

    expect(await renderText({ inventoryItems })).toContain('Total estimated value €25.50 + £25.50');
  });

  it('totals the inventory items and says what the total omits', async () => {
    const chairs = buildInventoryItem({
      quantity: 4,
      unitValue: { cents: 2_550, currency: 'EUR' },
    });

    expect(await renderText({ inventoryItems: [chairs, buildInventoryItem()] })).toContain(
      'Total estimated value €102.00 Excludes goods not valued',
    );
  });

  it('keeps a short table on one page', async () => {
    const report = buildFinalReport({ body: 'A short paragraph.\n\n'.repeat(12) });
    const inventoryItems = Array.from({ length: 5 }, () => buildInventoryItem());

    const [, secondPage] = readPdfPages(await renderPdf({ report, inventoryItems }));

    expect(secondPage).toMatch(/Schedule of goods.*Total estimated value/);
  });

  it('repeats the column titles on the next page', async () => {
    const inventoryItems = Array.from({ length: 30 }, () => buildInventoryItem());

    const [, secondPage] = readPdfPages(await renderPdf({ inventoryItems }));

    expect(secondPage).toContain('No. Description Serial number');
  });

  it('lists the documents with their hashes', async () => {
    const lease = buildDocument();

    expect(await renderText({ documents: [lease] })).toContain(
      `Tenancy agreement PDF 1 kB SHA-256 ${lease.sha256}`,
    );
  });
});

describe('photos', () => {
  it.each([
    [{ lat: 51.454513, lng: -2.58791, accuracyM: 7.2 }, '51.45451, -2.58791 (±8 m)'],
    [{}, 'No location'],
  ])('gives the caption, time and coordinates of a photo with %j', async (fields, expected) => {
    expect(await renderText({ photos: [buildPhoto(fields)] })).toContain(
      `Photo 1 Kitchen ceiling Taken on 10 March 2026 at 09:00 ${expected}`,
    );
  });

  it('does not present the time of an import as the time of capture', async () => {
    const photos = [buildPhoto({ captureSource: 'gallery', takenAt: null })];

    expect(await renderText({ photos })).toContain(
      'Kitchen ceiling Imported on 10 March 2026 at 09:00 Time of capture not recorded',
    );
  });

  it('groups photos by area', async () => {
    const photos = ['Cellar', 'Attic', 'Cellar'].map((areaLabel, index) =>
      buildPhoto({ areaLabel, photoNumber: index + 1 }),
    );

    expect(await renderText({ photos })).toMatch(/Cellar.*Photo 1.*Photo 3.*Attic.*Photo 2/);
  });
});
