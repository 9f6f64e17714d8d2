import { millisecondsInHour } from 'date-fns/constants';
import { canFinaliseReports, canViewCase } from '../cases/permissions';
import type { AuditEntry } from '../model/audit';
import type { FinaliseFailure, Report } from '../model/report';
import { excludeDeleted, findById, hasRowId } from '../model/rowSet';
import { getCitedPhotoNumbers } from '../reports/photoCitations';
import {
  findLatestReport,
  getNextVersion,
  isLatestBody,
  listConflictDrafts,
} from '../reports/reportSelectors';
import type { HandlerContext } from './handlerContext';
import {
  acceptMutation,
  NO_CHANGE,
  rejectMutation,
  type AcceptedResult,
  type HandlerResult,
} from './handlerResult';
import type { Payload } from './schemas';

/** One member's saves count as one audited edit until they pause for this long. */
const EDIT_SESSION_TIMEOUT_MS = millisecondsInHour;

/** Returns the draft that a save on top of `baseRevision` may overwrite. */
function findBaseDraft(
  { rows, actor, hasAccessEnded }: HandlerContext,
  baseRevision: string | null,
): Report | undefined {
  return rows.reports.find(report => {
    const isOwnConflictDraft = report.draftState === 'conflict' && report.updatedBy === actor.id;
    const isWritableCurrentDraft = report.draftState === 'current' && !hasAccessEnded;
    return report.revision === baseRevision && (isOwnConflictDraft || isWritableCurrentDraft);
  });
}

/** Whether a save on top of `baseRevision` starts the case's next version without a conflict. */
function canStartCurrentDraft(context: HandlerContext, baseRevision: string | null): boolean {
  const latestReport = findLatestReport(context.rows.reports);
  if (context.hasAccessEnded || latestReport?.status === 'draft') {
    return false;
  }
  return baseRevision === null || baseRevision === latestReport?.revision;
}

/** Returns the draft row that holds the saved text. It never overwrites text that is newer. */
function buildSavedDraft(context: HandlerContext, payload: Payload<'report.save'>): Report {
  const { rows, actor, mutationId, effectiveAt } = context;
  const content = {
    body: payload.body,
    photoIdsByNumber: payload.photoIdsByNumber,
    revision: mutationId,
    updatedBy: actor.id,
    updatedAt: effectiveAt,
    finaliseFailure: null,
  };
  const baseDraft = findBaseDraft(context, payload.baseRevision);
  if (baseDraft) {
    return { ...baseDraft, ...content, aiAssisted: baseDraft.aiAssisted || payload.aiAssisted };
  }
  return {
    ...content,
    id: hasRowId(rows, payload.id) ? mutationId : payload.id,
    caseId: payload.caseId,
    version: getNextVersion(rows.reports),
    status: 'draft',
    draftState: canStartCurrentDraft(context, payload.baseRevision) ? 'current' : 'conflict',
    aiAssisted: payload.aiAssisted,
    finalisedBy: null,
    finalisedAt: null,
    includedMediaIds: [],
    approvedLabels: null,
    snapshotSha256: null,
  };
}

function isNewEditSession(previousDraft: Report, draft: Report): boolean {
  const pauseMs = Date.parse(draft.updatedAt) - Date.parse(previousDraft.updatedAt);
  return previousDraft.updatedBy !== draft.updatedBy || pauseMs > EDIT_SESSION_TIMEOUT_MS;
}

function acceptDraft({ rows }: HandlerContext, draft: Report): AcceptedResult {
  const previousDraft = findById(rows.reports, draft.id);
  const isConflict = draft.draftState === 'conflict';
  const subject = { reportId: draft.id, version: draft.version };
  const auditEntries: AuditEntry[] = [];
  if (!previousDraft) {
    auditEntries.push({
      action: isConflict ? 'report.conflict_detected' : 'report.created',
      ...subject,
    });
  } else if (isNewEditSession(previousDraft, draft)) {
    auditEntries.push({ action: 'report.edited', ...subject });
  }
  if (draft.aiAssisted && !rows.reports.some(report => report.aiAssisted)) {
    auditEntries.push({ action: 'report.suggestion_accepted', ...subject });
  }
  return {
    outcome: isConflict ? 'conflict' : 'applied',
    changes: { reports: [draft] },
    auditEntries,
  };
}

export function saveReport(
  context: HandlerContext,
  payload: Payload<'report.save'>,
): AcceptedResult {
  return acceptDraft(context, buildSavedDraft(context, payload));
}

/** Saves the chosen text, and keeps each of the two competing texts as a superseded draft. */
export function resolveReportConflict(
  context: HandlerContext,
  payload: Payload<'report.resolve'>,
): HandlerResult {
  const { reports } = context.rows;
  if (!canViewCase(context.actor, context.caseRow)) {
    // A member who has lost access resolves nothing and overwrites nothing. New text is kept.
    const isNewText = !reports.some(report => report.body === payload.body);
    return isNewText ? saveReport(context, { ...payload, baseRevision: null }) : NO_CHANGE;
  }
  const saveResult = isLatestBody(reports, payload.body) ? NO_CHANGE : saveReport(context, payload);
  const changedReports = [...(saveResult.changes.reports ?? [])];
  const auditEntries = [...saveResult.auditEntries];

  const overwrittenDraft = reports.find(report => findById(changedReports, report.id));
  if (overwrittenDraft) {
    changedReports.push({ ...overwrittenDraft, id: context.mutationId, draftState: 'superseded' });
  }
  const conflictDraft = findById(listConflictDrafts(reports), payload.conflictReportId);
  if (conflictDraft && !findById(changedReports, conflictDraft.id)) {
    const { id: reportId, version } = conflictDraft;
    changedReports.push({ ...conflictDraft, draftState: 'superseded' });
    auditEntries.push({ action: 'report.conflict_resolved', reportId, version });
  }
  return { outcome: saveResult.outcome, changes: { reports: changedReports }, auditEntries };
}

/** Keeps the draft as a superseded one. A draft edited since `baseRevision` stays as it is. */
export function discardDraft(
  { rows }: HandlerContext,
  { baseRevision }: Payload<'report.discard'>,
): HandlerResult {
  const draft = rows.reports.find(report => report.revision === baseRevision);
  if (draft?.draftState !== 'current' && draft?.draftState !== 'conflict') {
    return NO_CHANGE;
  }
  return acceptMutation(
    { reports: [{ ...draft, draftState: 'superseded' }] },
    { action: 'report.discarded', reportId: draft.id, version: draft.version },
  );
}

function listCitedPhotos({ body, photos }: Payload<'report.finalise'>) {
  const citedNumbers = getCitedPhotoNumbers(body);
  return photos.filter(photo => citedNumbers.has(photo.photoNumber));
}

/** Whether approved media has been deleted, or a cited photo no longer has the approved number. */
function hasApprovedMediaChanged(
  { rows }: HandlerContext,
  payload: Payload<'report.finalise'>,
): boolean {
  const photos = excludeDeleted(rows.photos);
  const documents = excludeDeleted(rows.documents);
  return (
    payload.documentIds.some(documentId => !findById(documents, documentId)) ||
    payload.photos.some(photo => !findById(photos, photo.id)) ||
    listCitedPhotos(payload).some(
      photo => findById(photos, photo.id)?.photoNumber !== photo.photoNumber,
    )
  );
}

/**
 * Whether an approved visit was retracted before the sign-off. A later retraction leaves the report
 * as it was signed, whether it reaches the server before the finalisation or after it.
 */
function includesRetractedVisit(
  { rows, effectiveAt }: HandlerContext,
  { visitIds }: Payload<'report.finalise'>,
): boolean {
  return rows.visits.some(
    ({ id, retractedAt }) =>
      visitIds.includes(id) && retractedAt !== null && retractedAt <= effectiveAt,
  );
}

function keepAsDraft(
  context: HandlerContext,
  draft: Report,
  cause: FinaliseFailure,
): AcceptedResult {
  const result = acceptDraft(context, { ...draft, finaliseFailure: cause });
  const { id: reportId, version } = draft;
  result.auditEntries.push({ action: 'report.finalise_failed', reportId, version, cause });
  return { ...result, outcome: 'conflict' };
}

export function finaliseReport(
  context: HandlerContext,
  payload: Payload<'report.finalise'>,
): HandlerResult {
  if (!canFinaliseReports(context.actor.role)) {
    return rejectMutation('role_forbidden');
  }
  const photoIdsByNumber = Object.fromEntries(
    listCitedPhotos(payload).map(photo => [photo.photoNumber, photo.id]),
  );
  const aiAssisted = findById(context.rows.reports, payload.id)?.aiAssisted ?? false;
  const draft = buildSavedDraft(context, { ...payload, photoIdsByNumber, aiAssisted });
  if (draft.draftState === 'conflict') {
    return keepAsDraft(context, draft, 'stale_revision');
  }
  if (hasApprovedMediaChanged(context, payload)) {
    return keepAsDraft(context, draft, 'media_changed');
  }
  if (includesRetractedVisit(context, payload)) {
    return keepAsDraft(context, draft, 'visit_retracted');
  }
  const finalReport: Report = {
    ...draft,
    status: 'final',
    draftState: null,
    finalisedBy: context.actor.id,
    finalisedAt: context.effectiveAt,
    includedMediaIds: [...payload.photos.map(photo => photo.id), ...payload.documentIds],
    approvedLabels: {
      caseType: payload.caseFields.type ?? context.caseRow.type,
      language: payload.locale.language,
      photos: payload.photos.map(({ id, caption, areaLabel }) => ({ id, caption, areaLabel })),
    },
  };
  return acceptMutation(
    { reports: [finalReport] },
    {
      action: 'report.finalised',
      reportId: draft.id,
      version: draft.version,
      snapshotSha256: null,
    },
  );
}
