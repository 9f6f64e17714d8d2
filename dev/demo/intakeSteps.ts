import { addMinutes } from 'date-fns/addMinutes';
import { addStep, createChildKey, type CaseHistory } from './caseHistory';
import { PRIYA } from './demoAccounts';
import { getFileFields, renderDemoDocument } from './demoFiles';
import { getCalendarDate, getOfficeTime } from './officeTime';

/** Adds the office's work: opening the case, its people and documents, and its assignment. */
export async function addIntakeSteps(
  history: CaseHistory,
  assigneeId: string | null,
): Promise<void> {
  const { caseId: id, caseIndex, demoCase, officer, now } = history;
  const { schedule, address, officeNote, plannedVisit, withdrawalReason } = demoCase;
  const openedAt = addMinutes(getOfficeTime(now, schedule.openedDay, '09:05'), caseIndex * 11);

  addStep(history, demoCase.conflictingEdit?.author ?? PRIYA, openedAt, 'case.create', {
    ...demoCase,
    id,
    dueDate: getCalendarDate(now, schedule.dueDay),
    assigneeId: null,
  });
  for (const party of demoCase.parties ?? []) {
    const payload = { ...createChildKey(history), address, phone: '', ...party };
    addStep(history, PRIYA, addMinutes(openedAt, 2), 'party.create', payload);
  }
  for (const demoDocument of demoCase.documents ?? []) {
    const content = await renderDemoDocument(demoCase, demoDocument);
    const payload = {
      ...createChildKey(history),
      ...getFileFields(content),
      label: demoDocument.label,
      mimeType: 'application/pdf' as const,
    };
    addStep(history, PRIYA, addMinutes(openedAt, 4), 'document.create', payload, content);
  }
  if (officeNote) {
    const payload = { ...createChildKey(history), text: officeNote, siteObservation: false };
    addStep(history, PRIYA, addMinutes(openedAt, 6), 'note.create', payload);
  }
  if (assigneeId) {
    addStep(history, PRIYA, addMinutes(openedAt, 8), 'case.update', { id, assigneeId });
  }
  if (plannedVisit) {
    const plannedVisitAt = getOfficeTime(now, plannedVisit.day, plannedVisit.time).toISOString();
    addStep(history, officer, getOfficeTime(now, -1, '17:45'), 'case.planVisit', {
      id,
      plannedVisitAt,
    });
  }
  if (withdrawalReason) {
    const withdrawnAt = getOfficeTime(now, schedule.openedDay + 2, '14:20');
    addStep(history, PRIYA, withdrawnAt, 'case.withdraw', { id, reason: withdrawalReason });
  }
}
