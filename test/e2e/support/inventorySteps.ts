import {
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
  type TestMember,
} from '../../helpers/apiClient';
import { buildInventoryItemCreate } from '../../helpers/mutationBuilders';

/** Values a workbench at €900, then changes the firm's currency to GBP. */
export async function pushItemInFormerCurrency(admin: TestMember): Promise<void> {
  const caseId = await pushCase(admin, { type: 'enforcement' });
  const unitValue = { cents: 90_000, currency: 'EUR' };
  await pushAcceptedMutations(admin, [
    buildInventoryItemCreate({ caseId, description: 'Workbench', unitValue }),
  ]);
  await requireSuccess(admin.patch('/firm', { currency: 'GBP' }));
}
