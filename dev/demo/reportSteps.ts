import { CASE_STATUSES, type CaseStatus } from '@jurat/domain/model/case';
import { getCitedPhotoNumbers } from '@jurat/domain/reports/photoCitations';
import { addMinutes } from 'date-fns/addMinutes';
import { addStep, createChildKey, listCreatedRows, type CaseHistory } from './caseHistory';
import { AMARA, PRIYA, type DemoAccount } from './demoAccounts';
import { composeReportBody } from './demoReport';
import { DEMO_TIME_ZONE, getOfficeTime } from './officeTime';

interface SavedDraft {
  id: string;
  caseId: string;
  body: string;
  baseRevision: string;
}

function reachesStatus({ demoCase }: CaseHistory, status: CaseStatus): boolean {
  return CASE_STATUSES.indexOf(demoCase.status) >= CASE_STATUSES.indexOf(status);
}

function getTimeAfterLastVisit(history: CaseHistory, dayCount: number, time: string): Date {
  const { visits, schedule } = history.demoCase;
  const lastVisitDay = visits?.at(-1)?.day ?? schedule.openedDay;
  return addMinutes(getOfficeTime(history.now, lastVisitDay + dayCount, time), history.caseIndex);
}

function addTransition(
  history: CaseHistory,
  account: DemoAccount,
  occurredAt: Date,
  [fromStatus, toStatus]: [CaseStatus, CaseStatus],
  comment?: string,
): void {
  const payload = { id: history.caseId, fromStatus, toStatus, comment };
  addStep(history, account, occurredAt, 'case.transition', payload);
}

function addDraft(history: CaseHistory, savedAt: Date): SavedDraft {
  const { demoCase, officer, now } = history;
  const body = composeReportBody(demoCase, now);
  const citedNumbers = getCitedPhotoNumbers(body);
  const citedPhotos = listCreatedRows(history).photos.filter(photo =>
    citedNumbers.has(photo.photoNumber),
  );
  const draft = {
    ...createChildKey(history),
    body,
    aiAssisted: false,
    photoIdsByNumber: Object.fromEntries(citedPhotos.map(photo => [photo.photoNumber, photo.id])),
    baseRevision: null,
  };
  if (demoCase.conflictingEdit) {
    const { author, originalText, replacementText } = demoCase.conflictingEdit;
    addStep(history, author, addMinutes(savedAt, -7), 'report.save', {
      ...draft,
      ...createChildKey(history),
      body: body.replace(originalText, replacementText),
    });
  }
  const saveMutation = addStep(history, officer, savedAt, 'report.save', draft);
  return { ...draft, baseRevision: saveMutation.id };
}

function addFinalisation(history: CaseHistory, finalisedAt: Date, draft: SavedDraft): void {
  const { documents, visits, ...approvedRows } = listCreatedRows(history);
  addStep(history, history.officer, finalisedAt, 'report.finalise', {
    ...draft,
    ...approvedRows,
    caseFields: history.demoCase,
    locale: { language: 'en', timeZone: DEMO_TIME_ZONE },
    documentIds: documents.map(caseDocument => caseDocument.id),
    visitIds: visits.map(visit => visit.id),
  });
}

/** Adds the work after the last visit, up to the case's status: drafting, review and closing. */
export function addReportSteps(history: CaseHistory): void {
  if (!reachesStatus(history, 'drafting')) {
    return;
  }
  const { officer, demoCase } = history;
  const getTime = (dayCount: number, time: string) =>
    getTimeAfterLastVisit(history, dayCount, time);

  addTransition(history, officer, getTime(1, '09:30'), ['on_site', 'drafting']);
  const draft = addDraft(history, getTime(1, '10:10'));
  if (reachesStatus(history, 'review') || demoCase.reviewComment) {
    addTransition(history, officer, getTime(1, '15:00'), ['drafting', 'review']);
  }
  if (demoCase.reviewComment) {
    addTransition(
      history,
      AMARA,
      getTime(2, '16:20'),
      ['review', 'drafting'],
      demoCase.reviewComment,
    );
  }
  if (reachesStatus(history, 'closed')) {
    addFinalisation(history, getTime(2, '08:30'), draft);
    addTransition(history, PRIYA, getTime(2, '08:50'), ['review', 'closed']);
  }
  if (reachesStatus(history, 'archived')) {
    addTransition(history, PRIYA, getTime(20, '16:00'), ['closed', 'archived']);
  }
}
