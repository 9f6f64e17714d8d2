import { parseAuditEntry, serializeAuditEntry } from './audit';

const entry = { action: 'case.withdrawn', reason: 'Duplicate' };
const serializedEntry = { action: 'case.withdrawn', detail: '{"reason":"Duplicate"}' };

it('serialises the fields other than action as detail', () => {
  expect(serializeAuditEntry(entry)).toEqual(serializedEntry);
});

it('parses a serialised entry', () => {
  expect(parseAuditEntry(serializedEntry)).toEqual(entry);
});
