import { buildReportFinalise, buildVisitCreate } from '../../../test/helpers/mutationBuilders';
import { CASE_ID } from '../../../test/helpers/rowBuilders';
import { dependsOnMutation } from './mutationDependencies';

const visitCreate = buildVisitCreate({ caseId: CASE_ID });

it('makes a finalisation depend on a visit that it includes', () => {
  const finalise = buildReportFinalise({ caseId: CASE_ID, visitIds: [visitCreate.payload.id] });

  expect(dependsOnMutation(finalise, visitCreate)).toBe(true);
});

it('does not make a finalisation depend on a visit that it omits', () => {
  const finalise = buildReportFinalise({ caseId: CASE_ID, visitIds: [] });

  expect(dependsOnMutation(finalise, visitCreate)).toBe(false);
});
