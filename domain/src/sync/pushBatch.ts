import { z } from 'zod';
import type { MutationResult } from '../api/sync';
import { getErrorDetail } from '../errors';
import { isIndependentMutation, isReportMutation } from '../mutations/mutationKinds';
import { getMutationCaseId, mutationSchema, type Mutation } from '../mutations/schemas';
import { describeValidationError } from '../validation/messages';

type BatchItem = { mutation: Mutation } | { invalidResult: MutationResult };

/** The validated mutations of one push, and the ids whose state the server must read for them. */
export interface PushBatch {
  items: BatchItem[];
  mutationIds: string[];
  caseIds: string[];
  /** The cases with a mutation that may read or change any of their rows. */
  fullyReadCaseIds: string[];
  /** Every id that a new row could take. A conflict draft takes its mutation's id. */
  rowIds: string[];
  mutations: Mutation[];
}

const senderIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function parseBatchItem(input: unknown): BatchItem {
  const parsed = mutationSchema.safeParse(input);
  if (parsed.success) {
    return { mutation: parsed.data };
  }
  const error = {
    ...getErrorDetail('invalid_request'),
    message: describeValidationError(parsed.error),
  };
  return { invalidResult: { id: senderIdSchema.parse(input).id, outcome: 'rejected', error } };
}

function listPossibleRowIds(mutation: Mutation): string[] {
  return isReportMutation(mutation) ? [mutation.payload.id, mutation.id] : [mutation.payload.id];
}

function listCaseIds(mutations: Mutation[]): string[] {
  return [...new Set(mutations.map(getMutationCaseId))];
}

export function parsePushBatch(inputs: unknown[]): PushBatch {
  const items = inputs.map(parseBatchItem);
  const mutations = items.flatMap(item => ('mutation' in item ? item.mutation : []));
  return {
    items,
    mutations,
    mutationIds: mutations.map(mutation => mutation.id),
    caseIds: listCaseIds(mutations),
    fullyReadCaseIds: listCaseIds(mutations.filter(mutation => !isIndependentMutation(mutation))),
    rowIds: [...new Set(mutations.flatMap(listPossibleRowIds))],
  };
}
