import { randomUUID } from 'node:crypto';
import {
  mutationSchema,
  type Mutation,
  type MutationType,
  type PayloadInput,
} from '@jurat/domain/mutations/schemas';
import type { DemoAccount } from './demoAccounts';
import type { DemoCase } from './demoCase';

/** One mutation that a member pushes, and the file that they upload after it, if any. */
export interface DemoStep {
  account: DemoAccount;
  mutation: Mutation;
  fileContent?: Buffer;
}

/** The steps of one case, as they are being collected. */
export interface CaseHistory {
  caseId: string;
  demoCase: DemoCase;
  /** The case's index in the demo firm, which varies its times and coordinates. */
  caseIndex: number;
  officer: DemoAccount;
  now: Date;
  steps: DemoStep[];
}

export function addStep<Type extends MutationType>(
  history: CaseHistory,
  account: DemoAccount,
  occurredAt: Date,
  type: Type,
  payload: PayloadInput<Type>,
  fileContent?: Buffer,
): Mutation {
  const mutation = mutationSchema.parse({
    id: randomUUID(),
    type,
    occurredAt: occurredAt.toISOString(),
    payload,
  });
  history.steps.push({ account, mutation, fileContent });
  return mutation;
}

export function createChildKey({ caseId }: CaseHistory): { id: string; caseId: string } {
  return { id: randomUUID(), caseId };
}

/** Returns the payloads of the rows that the history has created so far. */
export function listCreatedRows({ steps }: CaseHistory) {
  const mutations = steps.map(step => step.mutation);
  return {
    photos: mutations.flatMap(({ type, payload }) => (type === 'photo.create' ? payload : [])),
    documents: mutations.flatMap(({ type, payload }) =>
      type === 'document.create' ? payload : [],
    ),
    caseParties: mutations.flatMap(({ type, payload }) => (type === 'party.create' ? payload : [])),
    visits: mutations.flatMap(({ type, payload }) => (type === 'visit.create' ? payload : [])),
    inventoryItems: mutations.flatMap(({ type, payload }) =>
      type === 'inventoryItem.create' ? payload : [],
    ),
  };
}
