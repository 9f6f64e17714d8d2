import type { Case } from '@jurat/domain/model/case';
import type { Member } from '@jurat/domain/model/firm';
import type { caseFieldsSchema } from '@jurat/domain/mutations/schemas';
import { addWeeks } from 'date-fns/addWeeks';
import type { z } from 'zod';
import { getCalendarDate } from '../../services/calendar';

export type CaseFormValues = z.output<typeof caseFieldsSchema>;

export function getNewCaseValues(actor: Member): CaseFormValues {
  return {
    title: '',
    type: 'finding',
    clientName: '',
    address: '',
    dueDate: getCalendarDate(addWeeks(new Date(), 1)),
    assigneeId: actor.role === 'officer' ? actor.id : null,
    description: '',
  };
}

export function getCaseValues(caseRow: Case): CaseFormValues {
  const { title, type, clientName, address, dueDate, assigneeId, description } = caseRow;
  return { title, type, clientName, address, dueDate, assigneeId, description };
}
