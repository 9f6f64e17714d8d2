import type { Case } from '@jurat/domain/model/case';
import type { Member } from '@jurat/domain/model/firm';
import type { caseFieldsSchema } from '@jurat/domain/mutations/schemas';
import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import type { z } from 'zod';

export type CaseFormValues = z.output<typeof caseFieldsSchema>;

export function getNewCaseValues(actor: Member): CaseFormValues {
  return {
    title: '',
    type: 'finding',
    clientName: '',
    address: '',
    dueDate: formatISO(addWeeks(new Date(), 1), { representation: 'date' }),
    assigneeId: actor.role === 'officer' ? actor.id : null,
    description: '',
  };
}

export function getCaseValues(caseRow: Case): CaseFormValues {
  const { title, type, clientName, address, dueDate, assigneeId, description } = caseRow;
  return { title, type, clientName, address, dueDate, assigneeId, description };
}

/** An edit sends only these, so that it does not undo a colleague's edit of another field. */
export function getChangedValues(
  initialValues: CaseFormValues,
  values: CaseFormValues,
): Partial<CaseFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof CaseFormValues],
    ),
  );
}
