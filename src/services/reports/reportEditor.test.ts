import { buildApprovedContent } from '@jurat/domain/reports/approvedContent';
import { pullAll, pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import {
  buildMutation,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
} from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { readCaseRows, syncDevice } from '../../../test/helpers/testDevice';
import { findUnsavedDraft } from './draftStorage';
import { isReadyToFinalise } from './editorState';
import { openReportEditor } from './reportEditor';

const OVERSIZED_BODY = 'a'.repeat(60_001);

const firm = setUpFakeServer();
let device;
let caseId;
let editor;
let stopEditor;

async function openEditor() {
  editor = await openReportEditor(device.session, caseId);
  stopEditor = editor.start();
}

async function closeEditor() {
  stopEditor();
  await editor.saveNow();
}

async function reopenEditor() {
  await closeEditor();
  await openEditor();
}

async function typeAndSave(body) {
  editor.typeText(body);
  await editor.saveNow();
}

async function receiveMutation(mutation) {
  await pushAcceptedMutations(firm.admin, [mutation]);
  await syncDevice(device);
  await editor.saveNow();
}

async function readReports() {
  return (await readCaseRows(device, caseId)).reports;
}

function finaliseReport() {
  const { rows, body } = editor.state.getState();
  return editor.finaliseReport(buildApprovedContent({ caseRow: rows.cases[0], rows, body }), {
    language: 'en',
    timeZone: 'Europe/London',
  });
}

beforeEach(async () => {
  device = await firm.createMemberDevice('officer');
  caseId = await pushCase(firm.admin, { assigneeId: device.session.store.memberId });
  await syncDevice(device);
  await openEditor();
});
afterEach(closeEditor);

describe('after the app was killed before a save', () => {
  beforeEach(async () => {
    await typeAndSave('Door');
    await closeEditor();
    // An editor that is not started has no save timer.
    editor.typeText('Door locked');
    await new Promise(setImmediate);
    await openEditor();
  });

  it('restores the last keystroke', () => {
    expect(editor.state.getState().body).toBe('Door locked');
  });

  it('saves the restored text into the same draft', async () => {
    await editor.saveNow();

    expect(await readReports()).toMatchObject([{ body: 'Door locked', draftState: 'current' }]);
  });
});

describe('past the length limit', () => {
  beforeEach(async () => {
    await typeAndSave('Short');
    await typeAndSave(OVERSIZED_BODY);
    await reopenEditor();
  });

  it('keeps the whole text', () => {
    expect(editor.state.getState().body).toBe(OVERSIZED_BODY);
  });

  it('cannot be finalised', () => {
    expect(isReadyToFinalise(editor.state.getState())).toBe(false);
  });

  it('moves the text back into the draft once it is shortened', async () => {
    await typeAndSave('Shortened');

    expect(await readReports()).toMatchObject([{ body: 'Shortened', draftState: 'current' }]);
    expect(await findUnsavedDraft(device.session.store.database, caseId)).toBeNull();
  });
});

describe('sync', () => {
  it('never replaces the open text', async () => {
    await receiveMutation(buildReportSave({ caseId, body: 'From the office' }));

    expect(editor.state.getState()).toMatchObject({ body: '', revisionStatus: 'outdated' });
  });

  it('keeps writing to its own conflict draft', async () => {
    await typeAndSave('From the site');
    await receiveMutation(buildReportSave({ caseId, body: 'From the office' }));

    await typeAndSave('From the site, later');

    expect(editor.state.getState().revisionStatus).toBe('conflict');
    expect((await readReports()).map(({ body }) => body).sort()).toEqual([
      'From the office',
      'From the site, later',
    ]);
  });

  it('delivers text typed after the case was reassigned', async () => {
    await receiveMutation(
      buildMutation('case.update', { id: caseId, assigneeId: firm.admin.member.id }),
    );

    await typeAndSave('Late');
    await syncDevice(device);
    await typeAndSave('Late text');
    await syncDevice(device);

    const { changes } = await pullAll(firm.admin);
    expect(changes.reports).toMatchObject([{ body: 'Late text', draftState: 'conflict' }]);
  });

  it('corrects the citation of a photo that the server renumbered', async () => {
    await device.session.writer.commitMutation(
      'photo.create',
      buildPhotoCreate({ caseId }).payload,
    );
    await typeAndSave('A stain (Photo 1).');
    await receiveMutation(buildPhotoCreate({ caseId }));

    editor.correctCitations('en');

    expect(editor.state.getState().body).toBe('A stain (Photo 2).');
  });
});

describe('after a final version', () => {
  beforeEach(async () => {
    await receiveMutation(buildReportFinalise({ caseId, body: 'Dry' }));
    await reopenEditor();
  });

  it('starts no draft while the text is unchanged', async () => {
    editor.typeText('Dry!');
    await typeAndSave('Dry');

    expect(await readReports()).toHaveLength(1);
  });

  it('starts the next version at the first change', async () => {
    await typeAndSave('Damp');

    expect(await readReports()).toContainEqual(
      expect.objectContaining({ version: 2, body: 'Damp', draftState: 'current' }),
    );
  });
});

describe('suggestions', () => {
  const suggestion = {
    bodyAtRequest: 'big stain',
    selection: { start: 0, end: 9 },
    suggestion: 'I saw a large stain.',
  };

  beforeEach(() => typeAndSave('big stain'));

  it('marks the report as AI-assisted', async () => {
    editor.acceptSuggestion(suggestion);
    await editor.saveNow();

    expect(await readReports()).toMatchObject([{ body: 'I saw a large stain.', aiAssisted: true }]);
  });

  it('keeps text typed since the request', () => {
    editor.typeText('big stain\n\nI left.');

    editor.acceptSuggestion(suggestion);

    expect(editor.state.getState().body).toContain('I left.');
  });

  it('undoes an accepted suggestion', () => {
    editor.acceptSuggestion(suggestion);

    editor.undoEdit();

    expect(editor.state.getState().body).toBe('big stain');
  });
});

describe('finalising', () => {
  it('includes text that had not been saved yet', async () => {
    editor.typeText('Door locked');

    expect(await finaliseReport()).toMatchObject({ body: 'Door locked', status: 'final' });
  });

  it('does not take its own final report for a change from another device', async () => {
    editor.typeText('Door locked');

    await finaliseReport();
    await editor.saveNow();

    expect(editor.state.getState().revisionStatus).toBe('current');
  });

  it('finalises once on a double tap', async () => {
    editor.typeText('Door locked');

    await Promise.all([finaliseReport(), finaliseReport()]);

    expect(await readReports()).toHaveLength(1);
  });
});
