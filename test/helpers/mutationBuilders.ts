import type { MutationType, PayloadInput } from '@jurat/domain/mutations/schemas';
import { createUuid } from '../platform/testUuid';

// Each builder returns a valid wire mutation with new ids. Its argument overrides payload fields.

interface BuiltMutation<Type extends MutationType> {
  id: string;
  type: Type;
  occurredAt: string;
  payload: PayloadInput<Type>;
}

type ChildOverrides<Type extends MutationType> = Partial<PayloadInput<Type>> & { caseId: string };

export const SAMPLE_CASE_FIELDS = {
  title: 'Water damage at Mill Lane',
  clientName: 'Harbour Lettings',
  address: '14 Mill Lane, Bristol',
};

export const SAMPLE_SHA256 = 'ab'.repeat(32);

/** Builds a mutation of any type from its complete payload. */
export function buildMutation<Type extends MutationType>(
  type: Type,
  payload: PayloadInput<Type>,
): BuiltMutation<Type> {
  return { id: createUuid(), type, occurredAt: new Date().toISOString(), payload };
}

export function buildCaseCreate(overrides: Partial<PayloadInput<'case.create'>> = {}) {
  return buildMutation('case.create', {
    id: createUuid(),
    ...SAMPLE_CASE_FIELDS,
    type: 'finding',
    description: '',
    dueDate: '2099-06-30',
    assigneeId: null,
    ...overrides,
  });
}

export function buildNoteCreate(overrides: ChildOverrides<'note.create'>) {
  return buildMutation('note.create', {
    id: createUuid(),
    text: 'Door was locked',
    siteObservation: false,
    ...overrides,
  });
}

export function buildPhotoCreate(overrides: ChildOverrides<'photo.create'>) {
  return buildMutation('photo.create', {
    id: createUuid(),
    photoNumber: 1,
    caption: 'Kitchen ceiling',
    captureSource: 'camera',
    takenAt: new Date().toISOString(),
    lat: null,
    lng: null,
    accuracyM: null,
    sizeBytes: 1024,
    sha256: SAMPLE_SHA256,
    ...overrides,
  });
}

export function buildDocumentCreate(overrides: ChildOverrides<'document.create'>) {
  return buildMutation('document.create', {
    id: createUuid(),
    label: 'Tenancy agreement',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    sha256: SAMPLE_SHA256,
    ...overrides,
  });
}

/** Starts a new draft by default. To continue one, pass its `id` and the previous save's id. */
export function buildReportSave(overrides: ChildOverrides<'report.save'>) {
  return buildMutation('report.save', {
    id: createUuid(),
    body: 'I attended the property.',
    aiAssisted: false,
    photoIdsByNumber: {},
    baseRevision: null,
    ...overrides,
  });
}

export function buildReportResolve({
  conflictReportId,
  ...overrides
}: ChildOverrides<'report.save'> & { conflictReportId: string }) {
  const { payload } = buildReportSave(overrides);
  return buildMutation('report.resolve', { ...payload, conflictReportId });
}

export function buildReportFinalise(overrides: ChildOverrides<'report.finalise'>) {
  return buildMutation('report.finalise', {
    id: createUuid(),
    baseRevision: null,
    body: 'I attended the property.',
    caseFields: SAMPLE_CASE_FIELDS,
    locale: { language: 'en', timeZone: 'Europe/London' },
    photos: [],
    documentIds: [],
    ...overrides,
  });
}

export function buildPartyCreate(overrides: ChildOverrides<'party.create'>) {
  return buildMutation('party.create', {
    id: createUuid(),
    name: 'Dana Whitlock',
    role: 'occupant',
    address: '',
    phone: '',
    ...overrides,
  });
}

export function buildVisitCreate(overrides: ChildOverrides<'visit.create'>) {
  return buildMutation('visit.create', {
    id: createUuid(),
    address: SAMPLE_CASE_FIELDS.address,
    arrivedAt: new Date().toISOString(),
    arrivalCoordinates: null,
    leftAt: null,
    enteredAfterwards: false,
    presentPartyIds: [],
    outcome: null,
    recipientPartyId: null,
    recipientCapacity: '',
    ...overrides,
  });
}

export function buildInventoryItemCreate(overrides: ChildOverrides<'inventoryItem.create'>) {
  return buildMutation('inventoryItem.create', {
    id: createUuid(),
    description: 'Espresso machine',
    quantity: 1,
    serialNumber: '',
    unitValue: null,
    photoId: null,
    ...overrides,
  });
}
