import { buildFinalReport, buildReport } from '../../../test/helpers/rowBuilders';
import { findLatestReport, getNextVersion, hasReportConflict } from './reportSelectors';

const finalReports = [buildFinalReport({ version: 1 }), buildFinalReport({ version: 2 })];

it('takes the current draft as the latest report', () => {
  const draft = buildReport({ version: 3 });

  expect(findLatestReport([...finalReports, draft])).toBe(draft);
});

it('takes the highest final version as the latest report when there is no current draft', () => {
  const conflictDraft = buildReport({ version: 3, draftState: 'conflict' });

  expect(findLatestReport([...finalReports, conflictDraft])).toBe(finalReports[1]);
});

it('counts only final reports towards the next version', () => {
  expect(getNextVersion([...finalReports, buildReport({ version: 3 })])).toBe(3);
});

it.each([
  [true, { draftState: 'conflict' }],
  [true, { draftState: 'current', finaliseFailure: 'media_changed' }],
  [false, { draftState: 'current' }],
  [false, { draftState: 'superseded', finaliseFailure: 'stale_revision' }],
])('hasReportConflict returns %s for %j', (expected, fields) => {
  expect(hasReportConflict([buildReport(fields)], 'drafting')).toBe(expected);
});

it('does not flag an archived case for a failed finalisation', () => {
  const draft = buildReport({ finaliseFailure: 'media_changed' });

  expect(hasReportConflict([draft], 'archived')).toBe(false);
});
