import { formatMoney } from '@jurat/domain/fieldRecords/money';
import { mergeRowSets } from '@jurat/domain/model/rowSet';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';
import { describeEvent } from './describeEvent';
import { HISTORY_NAMESPACES } from './descriptionContext';

const MEMBER_NAMES = { amara: 'Amara', tom: 'Tom' };
const AT = new Date(2020, 0, 6, 9, 30).toISOString();
const ONE_HOUR_LATER = new Date(2020, 0, 6, 10, 30).toISOString();

function describeEntry(entry, { language = 'en', ...eventFields } = {}) {
  const i18n = createI18n(language);
  const context = {
    t: i18n.getFixedT(language, HISTORY_NAMESPACES),
    formatters: createFormatters(i18n),
    formatAmount: amount => formatMoney(amount, language),
    getMemberName: memberId => MEMBER_NAMES[memberId],
    rows: mergeRowSets([
      { photos: [{ id: 'photo', photoNumber: 3 }], caseParties: [{ id: 'dana', name: 'Dana' }] },
    ]),
  };
  return describeEvent(context, {
    actorId: 'amara',
    entry,
    at: AT,
    receivedAt: AT,
    ...eventFields,
  });
}

it.each([
  ['Amara created the case', { action: 'case.created', assigneeId: null }],
  ['Amara took on the case', { action: 'case.reassigned', assigneeId: 'amara' }],
  ['Amara assigned the case to Tom', { action: 'case.reassigned', assigneeId: 'tom' }],
  ['Amara closed the case', { action: 'case.status_changed', toStatus: 'closed' }],
  ['Amara cancelled the planned visit', { action: 'case.visit_planned', plannedVisitAt: null }],
  ['Amara uploaded photo 3', { action: 'media.uploaded', mediaId: 'photo' }],
  ['Amara uploaded a file', { action: 'media.uploaded', mediaId: 'unknown' }],
  ['Amara finalised report v2', { action: 'report.finalised', version: 2 }],
  ['Amara exported a backup', { action: 'export', kind: 'backup' }],
  ['Amara deactivated Tom', { action: 'member.deactivated', memberId: 'tom' }],
  [
    'Amara entered a visit afterwards, for Mon 6 Jan 2020, 09:30',
    { action: 'visit.created', enteredAfterwards: true, arrivedAt: AT },
  ],
  ['Amara made a change. Update Jurat to see it', { action: 'case.merged' }],
])('says "%s"', (expected, entry) => {
  expect(describeEntry(entry).sentence).toBe(expected);
});

it('writes the sentence in French', () => {
  const { sentence } = describeEntry(
    { action: 'photo.deleted', photoNumber: 3 },
    { language: 'fr' },
  );

  expect(sentence).toBe('Amara a supprimé la photo 3');
});

it('does not interpolate placeholders in user text', () => {
  const { sentence } = describeEntry({ action: 'document.created', label: '{{actor}} $t(x) $&' });

  expect(sentence).toBe('Amara added the document “{{actor}} $t(x) $&”');
});

it.each([
  ['address', '14 Mill Lane', '14 Mill Lane'],
  ['caption', '', 'not set'],
  ['type', 'service', 'Service of documents'],
  ['dueDate', '2020-01-06', 'Mon 6 Jan 2020'],
  ['role', 'witness', 'Witness'],
  ['outcome', 'no_answer', 'No answer'],
  ['presentPartyIds', ['dana', 'unknown'], 'Dana, a person'],
  ['presentPartyIds', [], 'not set'],
  ['photoId', 'photo', 'Photo 3'],
  ['unitValue', { cents: 125_050, currency: 'EUR' }, '€1,250.50'],
])('displays the previous %s %j as "%s"', (field, previousValue, expected) => {
  const changes = [{ field, previousValue, value: null }];

  expect(describeEntry({ action: 'case.updated', changes }).changes[0].previousText).toBe(expected);
});

it('gives the time of receipt of an event that was received late', () => {
  const description = describeEntry({ action: 'case.reinstated' }, { receivedAt: ONE_HOUR_LATER });

  expect(description.lateReceiptTime).toBe('Mon 6 Jan 2020, 10:30');
});

it('gives no time of receipt for an event that was received at once', () => {
  expect(describeEntry({ action: 'case.reinstated' }).lateReceiptTime).toBeNull();
});
