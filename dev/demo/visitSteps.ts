import type { Coordinates } from '@jurat/domain/model/fieldRecords';
import { getNextPhotoNumber } from '@jurat/domain/mutations/mediaHandlers';
import { addMinutes } from 'date-fns/addMinutes';
import { addStep, createChildKey, listCreatedRows, type CaseHistory } from './caseHistory';
import type { DemoPhoto, DemoVisit } from './demoCase';
import { getFileFields, readDemoPhoto } from './demoFiles';
import { getOfficeTime } from './officeTime';

const MINUTES_BETWEEN_PHOTOS = 3;
const NO_COORDINATES = { lat: null, lng: null, accuracyM: null };

/** Spreads the cases over central Bristol. Accuracy varies with the time of the reading. */
function getCoordinates({ caseIndex }: CaseHistory, readAt: Date): Coordinates {
  return {
    lat: Number((51.44213 + (caseIndex % 7) * 0.00417).toFixed(5)),
    lng: Number((-2.61348 + (caseIndex % 9) * 0.00531).toFixed(5)),
    accuracyM: 4 + (readAt.getMinutes() % 8),
  };
}

function addObservation(history: CaseHistory, writtenAt: Date, text: string): void {
  const payload = { ...createChildKey(history), text, siteObservation: true };
  addStep(history, history.officer, writtenAt, 'note.create', payload);
}

async function addPhoto(history: CaseHistory, takenAt: Date, photo: DemoPhoto): Promise<void> {
  const content = await readDemoPhoto(photo);
  const payload = {
    ...createChildKey(history),
    ...getFileFields(content),
    ...(photo.hasNoCoordinates ? NO_COORDINATES : getCoordinates(history, takenAt)),
    photoNumber: getNextPhotoNumber(listCreatedRows(history).photos),
    caption: photo.caption,
    areaLabel: photo.areaLabel,
    captureSource: 'camera' as const,
    takenAt: takenAt.toISOString(),
  };
  addStep(history, history.officer, takenAt, 'photo.create', payload, content);
  if (photo.observation) {
    addObservation(history, addMinutes(takenAt, 1), photo.observation);
  }
}

/** Adds the officer's work on site, from arrival to departure. */
export async function addVisitSteps(history: CaseHistory, visit: DemoVisit): Promise<void> {
  const { officer, now } = history;
  const { caseParties } = listCreatedRows(history);
  const visitKey = createChildKey(history);
  const arrivedAt = getOfficeTime(now, visit.day, visit.time);
  const leftAt = addMinutes(arrivedAt, visit.durationMinutes);

  addStep(history, officer, arrivedAt, 'visit.create', {
    ...visitKey,
    address: history.demoCase.address,
    arrivedAt: arrivedAt.toISOString(),
    arrivalCoordinates: getCoordinates(history, arrivedAt),
    leftAt: null,
    enteredAfterwards: false,
    presentPartyIds: caseParties
      .filter(party => visit.presentPartyNames?.includes(party.name))
      .map(party => party.id),
    outcome: visit.outcome ?? null,
    recipientPartyId: caseParties.find(party => party.name === visit.recipient?.name)?.id ?? null,
    recipientCapacity: visit.recipient?.capacity ?? '',
  });
  for (const [index, photo] of (visit.photos ?? []).entries()) {
    await addPhoto(history, addMinutes(arrivedAt, index * MINUTES_BETWEEN_PHOTOS), photo);
  }
  for (const item of visit.inventoryItems ?? []) {
    addStep(history, officer, addMinutes(leftAt, -10), 'inventoryItem.create', {
      ...createChildKey(history),
      description: item.description,
      quantity: item.quantity,
      serialNumber: item.serialNumber ?? '',
      unitValue: { cents: item.unitValuePounds * 100, currency: 'GBP' },
      photoId: null,
    });
  }
  for (const text of visit.observations ?? []) {
    addObservation(history, addMinutes(leftAt, -2), text);
  }
  addStep(history, officer, leftAt, 'visit.end', {
    ...visitKey,
    leftAt: leftAt.toISOString(),
    departureCoordinates: getCoordinates(history, leftAt),
    enteredAfterwards: false,
  });
}
