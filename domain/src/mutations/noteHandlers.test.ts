import {
  ADMIN,
  applyTestMutation,
  CLERK,
  OCCURRED_AT,
  OFFICER,
} from '../../../test/helpers/applyTestMutation';
import { buildMutation, buildNoteCreate } from '../../../test/helpers/mutationBuilders';
import { buildNote, CASE_ID, CREATED_AT } from '../../../test/helpers/rowBuilders';
import { NO_CHANGE } from './handlerResult';

function retractNote(note, actor) {
  const mutation = buildMutation('note.retract', { id: note.id, caseId: CASE_ID });
  return applyTestMutation(mutation, { notes: [note], actor });
}

it('records the author of a note and the time on the phone', () => {
  const { rows } = applyTestMutation(buildNoteCreate({ caseId: CASE_ID }), { actor: CLERK });

  expect(rows.notes).toMatchObject([{ authorId: CLERK.id, createdAt: OCCURRED_AT }]);
});

it.each([
  ['its author', OFFICER],
  ['an admin', ADMIN],
])('keeps the text of a note that %s retracts', (_description, actor) => {
  const note = buildNote();

  expect(retractNote(note, actor).rows.notes).toEqual([{ ...note, retractedAt: OCCURRED_AT }]);
});

it("rejects a clerk who retracts a colleague's note", () => {
  expect(retractNote(buildNote(), CLERK).code).toBe('role_forbidden');
});

it('does nothing when the note is already retracted', () => {
  expect(retractNote(buildNote({ retractedAt: CREATED_AT }), OFFICER)).toMatchObject(NO_CHANGE);
});
