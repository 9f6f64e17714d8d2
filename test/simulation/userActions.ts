import { randomUUID } from 'node:crypto';
import { getAllowedTransitions } from '@jurat/domain/cases/transitions';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import {
  findCurrentDraft,
  findLatestReport,
  listConflictDrafts,
} from '@jurat/domain/reports/reportSelectors';
import { buildReportFinalise, buildReportResolve } from '../helpers/mutationBuilders';
import { createJpeg } from '../helpers/sampleFiles';
import { addNote, saveDraft } from '../helpers/testDevice';

function openEditor({ caseId, rows }) {
  const draft = findCurrentDraft(rows.reports);
  return {
    draft: { id: draft?.id ?? randomUUID(), caseId, baseRevision: draft?.revision ?? null },
    body: findLatestReport(rows.reports)?.body ?? '',
  };
}

/** Additions that the app must never refuse. Each records in `evidence` what must survive. */
export const EVIDENCE_ACTIONS = {
  async addNote({ phone, caseId, evidence }) {
    evidence.noteIds.push(await addNote(phone.device, caseId, 'Door was locked'));
  },

  async addPhoto({ phone, caseId, evidence }) {
    const { platform, session } = phone.device;
    const jpeg = await createJpeg({ width: 16 + evidence.photoIds.length, height: 16 });
    const capture = platform.files.writeTemporaryFile(jpeg, '.jpg');
    const shot = { caseId, capture, takenAt: new Date(), locationFix: null };
    evidence.photoIds.push((await session.mediaImporter.importCameraPhoto(shot)).id);
  },

  /** An open editor keeps its revision and its text, whatever a pull brings. */
  async saveReport(context, { reopensEditor }) {
    const { phone, caseId, evidence } = context;
    const editor = (!reopensEditor && phone.editorsByCaseId.get(caseId)) || openEditor(context);
    const sentence = `Sentence ${evidence.reportSentences.length}. `;
    const body = editor.body + sentence;
    phone.editorsByCaseId.set(caseId, {
      body,
      draft: await saveDraft(phone.device, editor.draft, body),
    });
    evidence.reportSentences.push(sentence);
  },
};

/** Edits that the rules may refuse. Each returns a mutation's type and payload, if one applies. */
export const EDIT_BUILDERS = {
  editTitle: ({ caseId, phone }) => [
    'case.update',
    { id: caseId, title: `Title by phone ${phone.index}` },
  ],

  reassignCase: ({ caseId, members }, { memberIndex }) => [
    'case.update',
    { id: caseId, assigneeId: members[memberIndex].member.id },
  ],

  advanceStatus({ caseId, rows }) {
    const fromStatus = rows.cases[0].status;
    const [toStatus] = getAllowedTransitions(fromStatus, 'admin');
    return toStatus && ['case.transition', { id: caseId, fromStatus, toStatus }];
  },

  deletePhoto({ caseId, rows }) {
    const [photo] = excludeDeleted(rows.photos);
    return photo && ['photo.delete', { id: photo.id, caseId }];
  },

  resolveConflict(context) {
    const [conflictDraft] = listConflictDrafts(context.rows.reports);
    if (!conflictDraft) {
      return undefined;
    }
    const { id: conflictReportId, body } = conflictDraft;
    return [
      'report.resolve',
      buildReportResolve({ ...openEditor(context).draft, body, conflictReportId }).payload,
    ];
  },

  finaliseReport(context) {
    const { draft, body } = openEditor(context);
    const photos = excludeDeleted(context.rows.photos);
    return (
      draft.baseRevision && [
        'report.finalise',
        buildReportFinalise({ ...draft, body, photos }).payload,
      ]
    );
  },
};
