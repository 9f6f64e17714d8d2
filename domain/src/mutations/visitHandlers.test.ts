import {
  AFTER_REMOVAL,
  applyTestMutation,
  CLERK,
  OCCURRED_AT,
} from '../../../test/helpers/applyTestMutation';
import { buildMutation, buildVisitCreate } from '../../../test/helpers/mutationBuilders';
import { buildVisit, CASE_ID, CREATED_AT } from '../../../test/helpers/rowBuilders';
import { NO_CHANGE } from './handlerResult';

const arrival = buildVisitCreate({ caseId: CASE_ID, arrivedAt: '2026-03-12T10:00:00.000Z' });
const DEPARTURE = {
  leftAt: '2026-03-10T09:45:00.000Z',
  departureCoordinates: { lat: 51.45, lng: -2.59, accuracyM: 8 },
  enteredAfterwards: false,
};

function applyToVisit(type, visit, fields, actor) {
  const mutation = buildMutation(type, { id: visit.id, caseId: CASE_ID, ...fields });
  return applyTestMutation(mutation, { visits: [visit], actor });
}

describe('an arrival', () => {
  it.each([
    ['assigned', 'on_site'],
    ['new', 'new'],
    ['drafting', 'drafting'],
  ])('at status %s leaves the case at %s', (status, expectedStatus) => {
    const { rows } = applyTestMutation(arrival, { caseFields: { status } });

    expect(rows.cases[0].status).toBe(expectedStatus);
  });

  it('audits the status change that it causes', () => {
    const { auditEntries } = applyTestMutation(arrival, { caseFields: { status: 'assigned' } });

    expect(auditEntries.map(entry => entry.action)).toEqual([
      'visit.created',
      'case.status_changed',
    ]);
  });

  it('leaves the case unchanged when the officer has lost it', () => {
    expect(applyTestMutation(arrival, AFTER_REMOVAL).changes.cases).toBeUndefined();
  });

  it.each(['2026-03-11T10:00:00.000Z', '2026-03-12T13:00:00.000Z'])(
    'clears a visit planned for %s',
    plannedVisitAt => {
      const { rows } = applyTestMutation(arrival, { caseFields: { plannedVisitAt } });

      expect(rows.cases[0].plannedVisitAt).toBeNull();
    },
  );

  it('keeps a visit planned for over three hours later', () => {
    const caseFields = { plannedVisitAt: '2026-03-12T13:01:00.000Z' };

    expect(applyTestMutation(arrival, { caseFields }).rows.cases).toMatchObject([caseFields]);
  });
});

describe('a departure', () => {
  it('records the time and coordinates', () => {
    expect(applyToVisit('visit.end', buildVisit(), DEPARTURE).rows.visits).toMatchObject([
      DEPARTURE,
    ]);
  });

  it('is never earlier than the arrival', () => {
    const visit = buildVisit({ arrivedAt: '2026-03-10T10:00:00.000Z' });

    expect(applyToVisit('visit.end', visit, DEPARTURE).rows.visits[0].leftAt).toBe(visit.arrivedAt);
  });

  it('is recorded only once', () => {
    const visit = buildVisit({ leftAt: CREATED_AT });

    expect(applyToVisit('visit.end', visit, DEPARTURE)).toMatchObject(NO_CHANGE);
  });

  it('labels the visit when it is entered afterwards', () => {
    const fields = { ...DEPARTURE, enteredAfterwards: true };

    const { rows } = applyToVisit('visit.end', buildVisit(), fields);

    expect(rows.visits[0].enteredAfterwards).toBe(true);
  });
});

describe('a location fix that follows the tap', () => {
  const coordinates = { lat: 48.85, lng: 2.35, accuracyM: 5 };

  it('completes an arrival that has no coordinates', () => {
    const visit = buildVisit({ arrivalCoordinates: null });

    const { rows } = applyToVisit('visit.locate', visit, {
      field: 'arrivalCoordinates',
      coordinates,
    });

    expect(rows.visits).toEqual([{ ...visit, arrivalCoordinates: coordinates }]);
  });

  it.each([
    ['that has coordinates', DEPARTURE],
    ['that was typed later', { ...DEPARTURE, departureCoordinates: null, enteredAfterwards: true }],
    ['that has not occurred', { leftAt: null }],
  ])('is ignored for a departure %s', (_description, fields) => {
    const visit = buildVisit(fields);

    const { rows } = applyToVisit('visit.locate', visit, {
      field: 'departureCoordinates',
      coordinates,
    });

    expect(rows.visits).toEqual([visit]);
  });
});

it('records the outcome of a service attempt', () => {
  const fields = { outcome: 'left_with_person', recipientCapacity: 'Spouse' };

  expect(applyToVisit('visit.update', buildVisit(), fields).rows.visits).toMatchObject([fields]);
});

it('rejects a change to a recorded outcome', () => {
  const visit = buildVisit({ outcome: 'no_answer' });

  const result = applyToVisit('visit.update', visit, { outcome: 'served_in_person' });

  expect(result.code).toBe('visit_outcome_recorded');
});

it('keeps the facts of a retracted visit', () => {
  const visit = buildVisit({ outcome: 'refused' });

  const { rows } = applyToVisit('visit.retract', visit);

  expect(rows.visits).toEqual([{ ...visit, retractedAt: OCCURRED_AT }]);
});

it.each([
  ['visit.update', { outcome: 'no_answer' }],
  ['visit.end', DEPARTURE],
  ['visit.locate', { field: 'arrivalCoordinates', coordinates: DEPARTURE.departureCoordinates }],
  ['visit.retract', {}],
])("rejects a clerk's %s on an officer's visit", (type, fields) => {
  expect(applyToVisit(type, buildVisit(), fields, CLERK).code).toBe('role_forbidden');
});
