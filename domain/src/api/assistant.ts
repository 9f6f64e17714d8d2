import { z } from 'zod';
import { CASE_TYPES } from '../model/case';
import { PARTY_ROLES, SERVICE_OUTCOMES } from '../model/fieldRecords';
import { MAX_PHOTO_NUMBER, MAX_QUANTITY } from '../validation/limits';
import { idSchema } from '../validation/values';

export const ASSISTANT_ACTIONS = ['draft', 'restructure', 'rephrase'] as const;
export type AssistantAction = (typeof ASSISTANT_ACTIONS)[number];

/** How long the app waits for a suggestion. */
export const ASSISTANT_TIMEOUT_MS = 30_000;

/** The length of a request's JSON: a full report body and as much case material again. */
const MAX_ASSISTANT_REQUEST_LENGTH = 120_000;

/** Dates, times and amounts are written as a report prints them, in the firm's time zone. */
const localTimeSchema = z.object({ date: z.string(), time: z.string() });
const placeholderSchema = z.string().regex(/^\[[A-Z\d_]+\]$/);
const photoNumberSchema = z.int().min(1).max(MAX_PHOTO_NUMBER);

/** A note or caption may be sent as its text alone. */
function wrapText(value: unknown): unknown {
  return typeof value === 'string' ? { text: value } : value;
}

const noteSchema = z.object({
  text: z.string(),
  siteObservation: z.boolean().optional(),
  recordedAt: localTimeSchema.optional(),
});

const captionSchema = z.object({
  text: z.string(),
  photoNumber: photoNumberSchema.optional(),
  areaLabel: z.string().optional(),
});

const partySchema = z.object({
  placeholder: placeholderSchema,
  role: z.enum(PARTY_ROLES),
  addressPlaceholder: placeholderSchema.optional(),
});

const visitSchema = z.object({
  addressPlaceholder: placeholderSchema.optional(),
  arrivedAt: localTimeSchema,
  leftAt: localTimeSchema.optional(),
  enteredAfterwards: z.boolean().optional(),
  presentParties: z.array(placeholderSchema).default([]),
  outcome: z.enum(SERVICE_OUTCOMES).optional(),
  recipient: placeholderSchema.optional(),
  recipientCapacity: z.string().optional(),
});

const inventoryItemSchema = z.object({
  description: z.string(),
  quantity: z.int().min(1).max(MAX_QUANTITY),
  serialNumber: z.string().optional(),
  unitValue: z.string().optional(),
  totalValue: z.string().optional(),
  photoNumber: photoNumberSchema.optional(),
});

const requestSchema = z.object({
  /** Names the case in the audit trail. It is not passed to the model. */
  caseId: idSchema.optional(),
  caseType: z.enum(CASE_TYPES),
  client: placeholderSchema.optional(),
  address: placeholderSchema.optional(),
  notes: z.array(z.preprocess(wrapText, noteSchema)).default([]),
  captions: z.array(z.preprocess(wrapText, captionSchema)).default([]),
  parties: z.array(partySchema).default([]),
  visits: z.array(visitSchema).default([]),
  inventoryItems: z.array(inventoryItemSchema).default([]),
  /** The sum over the items that have a value. */
  inventoryTotal: z.string().optional(),
  body: z.string().default(''),
  selection: z.string().optional(),
});

const requiredTextSchema = z.string().regex(/\S/, 'required');

/** The body of `POST /ai/:action`, by action. */
export const ASSISTANT_REQUEST_SCHEMAS = {
  draft: requestSchema,
  restructure: requestSchema.extend({ body: requiredTextSchema }),
  rephrase: requestSchema.extend({ selection: requiredTextSchema }),
};

export type AssistantRequest = z.output<typeof requestSchema>;

/** The part of a request that the model receives. */
export type PromptContext = Omit<AssistantRequest, 'caseId'>;

export interface AssistantResponse {
  suggestion: string;
}

export function exceedsRequestLimit(request: AssistantRequest): boolean {
  return JSON.stringify(request).length > MAX_ASSISTANT_REQUEST_LENGTH;
}
