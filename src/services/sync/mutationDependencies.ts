import { isCreateMutation } from '@jurat/domain/mutations/mutationKinds';
import { getMutationCaseId, type Mutation } from '@jurat/domain/mutations/schemas';

/** Whether `mutation` holds content of the user's that stays on screen even when rejected. */
export function hasNewContent(mutation: Mutation): boolean {
  return isCreateMutation(mutation) || mutation.type === 'report.save';
}

/** Whether `mutation` changes, or adds a child to, the row with `rowId`. */
export function targetsRow(mutation: Mutation, rowId: string): boolean {
  return mutation.payload.id === rowId || getMutationCaseId(mutation) === rowId;
}

function finalisesWithRow({ type, payload }: Mutation, rowId: string): boolean {
  return (
    type === 'report.finalise' &&
    [
      ...payload.photos.map(photo => photo.id),
      ...payload.documentIds,
      ...payload.visitIds,
    ].includes(rowId)
  );
}

/** Whether `mutation` must stay queued while the earlier `blocker` is rejected. */
export function dependsOnMutation(mutation: Mutation, blocker: Mutation): boolean {
  const rowId = blocker.payload.id;
  return (
    hasNewContent(blocker) && (targetsRow(mutation, rowId) || finalisesWithRow(mutation, rowId))
  );
}
