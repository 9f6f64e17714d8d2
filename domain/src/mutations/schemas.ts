import { z } from 'zod';
import { CASE_STATUSES, CASE_TYPES } from '../model/case';
import { PARTY_ROLES, SERVICE_OUTCOMES } from '../model/fieldRecords';
import { LANGUAGES } from '../model/firm';
import { CAPTURE_SOURCES, DOCUMENT_MIME_TYPES, MAX_MEDIA_BYTES } from '../model/media';
import {
  MAX_LIST_LENGTH,
  MAX_PHOTO_NUMBER,
  MAX_QUANTITY,
  MAX_UNIT_VALUE_CENTS,
} from '../validation/limits';
import {
  longTextSchema,
  nameSchema,
  reportBodySchema,
  requiredNameSchema,
  shortTextSchema,
  titleSchema,
} from '../validation/text';
import {
  accuracySchema,
  calendarDateSchema,
  coordinatesSchema,
  currencySchema,
  idSchema,
  latitudeSchema,
  localTimestampSchema,
  longitudeSchema,
  sha256Schema,
  timestampSchema,
  timeZoneSchema,
} from '../validation/values';

// The `…FieldsSchema` exports hold what users type; forms validate with the same rules.

export const caseFieldsSchema = z.object({
  title: titleSchema,
  clientName: nameSchema,
  address: shortTextSchema,
  type: z.enum(CASE_TYPES),
  description: longTextSchema,
  dueDate: calendarDateSchema,
  assigneeId: idSchema.nullable(),
});

export const withdrawalFieldsSchema = z.object({ reason: shortTextSchema.min(1, 'required') });

export const noteFieldsSchema = z.object({
  text: longTextSchema.min(1, 'required'),
  siteObservation: z.boolean(),
});

export const photoFieldsSchema = z.object({ caption: shortTextSchema, areaLabel: nameSchema });

export const documentFieldsSchema = z.object({ label: requiredNameSchema });

export const partyFieldsSchema = z.object({
  name: requiredNameSchema,
  role: z.enum(PARTY_ROLES),
  address: shortTextSchema,
  phone: nameSchema,
});

export const visitFieldsSchema = z.object({
  address: shortTextSchema,
  presentPartyIds: z.array(idSchema).max(MAX_LIST_LENGTH),
  outcome: z.enum(SERVICE_OUTCOMES).nullable(),
  recipientPartyId: idSchema.nullable(),
  recipientCapacity: nameSchema,
});

const unitValueSchema = z.object({
  cents: z.int().min(0).max(MAX_UNIT_VALUE_CENTS, 'amountTooLarge'),
  currency: currencySchema,
});

export const inventoryItemFieldsSchema = z.object({
  description: shortTextSchema.min(1, 'required'),
  quantity: z.int('invalidQuantity').min(1, 'invalidQuantity').max(MAX_QUANTITY, 'invalidQuantity'),
  serialNumber: nameSchema,
  unitValue: unitValueSchema.nullable(),
  photoId: idSchema.nullable(),
});

const caseKey = { id: idSchema };
const childKey = { id: idSchema, caseId: idSchema };

const photoNumberSchema = z.int().min(1).max(MAX_PHOTO_NUMBER);
const idListSchema = z.array(idSchema).max(MAX_LIST_LENGTH);

const fileFields = {
  sizeBytes: z.int().min(1, 'fileEmpty').max(MAX_MEDIA_BYTES, 'fileTooLarge'),
  sha256: sha256Schema,
};

const transitionSchema = z.object({
  ...caseKey,
  fromStatus: z.enum(CASE_STATUSES),
  toStatus: z.enum(CASE_STATUSES),
  comment: longTextSchema.optional(),
});

const createPhotoSchema = photoFieldsSchema.extend({
  ...childKey,
  ...fileFields,
  areaLabel: nameSchema.default(''),
  photoNumber: photoNumberSchema,
  captureSource: z.enum(CAPTURE_SOURCES),
  takenAt: timestampSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: accuracySchema.nullable(),
});

const createDocumentSchema = documentFieldsSchema.extend({
  ...childKey,
  ...fileFields,
  mimeType: z.enum(DOCUMENT_MIME_TYPES),
});

const createVisitSchema = visitFieldsSchema
  .extend({
    ...childKey,
    arrivedAt: timestampSchema,
    arrivalCoordinates: coordinatesSchema.nullable(),
    leftAt: timestampSchema.nullable(),
    enteredAfterwards: z.boolean(),
  })
  .refine(visit => visit.leftAt === null || visit.leftAt >= visit.arrivedAt, {
    path: ['leftAt'],
    error: 'departureBeforeArrival',
  });

const endVisitSchema = z.object({
  ...childKey,
  leftAt: timestampSchema,
  departureCoordinates: coordinatesSchema.nullable(),
  enteredAfterwards: z.boolean(),
});

const locateVisitSchema = z.object({
  ...childKey,
  field: z.enum(['arrivalCoordinates', 'departureCoordinates']),
  coordinates: coordinatesSchema,
});

const saveReportSchema = z.object({
  ...childKey,
  body: reportBodySchema,
  aiAssisted: z.boolean(),
  photoIdsByNumber: z.record(z.string().regex(/^\d{1,7}$/), idSchema),
  baseRevision: idSchema.nullable(),
});

const approvedPhotoSchema = photoFieldsSchema.extend({
  id: idSchema,
  photoNumber: photoNumberSchema,
  areaLabel: nameSchema.default(''),
});

const approvedPartySchema = partyFieldsSchema.extend({ id: idSchema });
const approvedInventoryItemSchema = inventoryItemFieldsSchema.extend({ id: idSchema });

const finaliseReportSchema = z.object({
  ...childKey,
  baseRevision: idSchema.nullable(),
  body: reportBodySchema.regex(/\S/, 'required'),
  caseFields: caseFieldsSchema
    .pick({ title: true, clientName: true, address: true, type: true })
    .partial({ type: true }),
  locale: z.object({ language: z.enum(LANGUAGES), timeZone: timeZoneSchema }),
  photos: z.array(approvedPhotoSchema).max(MAX_LIST_LENGTH),
  documentIds: idListSchema,
  caseParties: z.array(approvedPartySchema).max(MAX_LIST_LENGTH).default([]),
  visitIds: idListSchema.default([]),
  inventoryItems: z.array(approvedInventoryItemSchema).max(MAX_LIST_LENGTH).default([]),
});

/** What the server answered when it first accepted a mutation that a restore may have lost. */
const resendSchema = z.object({
  firstReceivedAt: timestampSchema,
  reference: z
    .string()
    .regex(/^\d{4}-(0\d{3}|[1-9]\d{3,8})$/)
    .nullable(),
});

function defineMutation<Type extends string, Schema extends z.ZodType>(
  type: Type,
  payload: Schema,
) {
  return z.object({
    id: idSchema,
    type: z.literal(type),
    occurredAt: localTimestampSchema,
    resend: resendSchema.optional(),
    payload,
  });
}

export const mutationSchema = z.discriminatedUnion('type', [
  defineMutation('case.create', caseFieldsSchema.extend(caseKey)),
  defineMutation('case.update', caseFieldsSchema.partial().extend(caseKey)),
  defineMutation('case.transition', transitionSchema),
  defineMutation(
    'case.planVisit',
    z.object({ ...caseKey, plannedVisitAt: timestampSchema.nullable() }),
  ),
  defineMutation('case.withdraw', withdrawalFieldsSchema.extend(caseKey)),
  defineMutation('case.reinstate', z.object(caseKey)),
  defineMutation('note.create', noteFieldsSchema.extend(childKey)),
  defineMutation('note.retract', z.object(childKey)),
  defineMutation('photo.create', createPhotoSchema),
  defineMutation('photo.update', photoFieldsSchema.partial().extend(childKey)),
  defineMutation('photo.delete', z.object(childKey)),
  defineMutation('document.create', createDocumentSchema),
  defineMutation('document.delete', z.object(childKey)),
  defineMutation('report.save', saveReportSchema),
  defineMutation('report.resolve', saveReportSchema.extend({ conflictReportId: idSchema })),
  defineMutation('report.discard', z.object({ ...childKey, baseRevision: idSchema })),
  defineMutation('report.finalise', finaliseReportSchema),
  defineMutation('party.create', partyFieldsSchema.extend(childKey)),
  defineMutation('party.update', partyFieldsSchema.partial().extend(childKey)),
  defineMutation('party.delete', z.object(childKey)),
  defineMutation('visit.create', createVisitSchema),
  defineMutation('visit.update', visitFieldsSchema.partial().extend(childKey)),
  defineMutation('visit.end', endVisitSchema),
  defineMutation('visit.locate', locateVisitSchema),
  defineMutation('visit.retract', z.object(childKey)),
  defineMutation('inventoryItem.create', inventoryItemFieldsSchema.extend(childKey)),
  defineMutation('inventoryItem.update', inventoryItemFieldsSchema.partial().extend(childKey)),
  defineMutation('inventoryItem.delete', z.object(childKey)),
]);

export type Mutation = z.output<typeof mutationSchema>;
type MutationInput = z.input<typeof mutationSchema>;
export type MutationType = Mutation['type'];

export type Payload<Type extends MutationType> = Extract<Mutation, { type: Type }>['payload'];
export type PayloadInput<Type extends MutationType> = Extract<
  MutationInput,
  { type: Type }
>['payload'];

export function getMutationCaseId({ payload }: Mutation): string {
  return 'caseId' in payload ? payload.caseId : payload.id;
}
