import type { AuditEntry } from '@jurat/domain/model/audit';
import type { CaseType } from '@jurat/domain/model/case';
import type { Money, PartyRole, ServiceOutcome } from '@jurat/domain/model/fieldRecords';
import { findById } from '@jurat/domain/model/rowSet';
import type { DescriptionContext } from './descriptionContext';

export interface ChangeDescription {
  field: string;
  previousText: string;
  text: string;
}

export function getFieldLabel({ t }: DescriptionContext, field: string): string {
  return t(`fields.${field}`, { defaultValue: t('unknownField') });
}

function formatFieldValue(context: DescriptionContext, field: string, value: unknown): string {
  const { t, rows, formatters } = context;
  const text = String(value ?? '');
  if (text === '') {
    return t('values.empty');
  }
  switch (field) {
    case 'type':
      return t(`common:caseType.${value as CaseType}`);
    case 'role':
      return t(`common:partyRole.${value as PartyRole}`);
    case 'outcome':
      return t(`common:serviceOutcome.${value as ServiceOutcome}`);
    case 'dueDate':
      return formatters.formatShortDate(text);
    case 'timeZone':
      return formatters.formatTimeZone(text);
    case 'quantity':
      return formatters.formatCount(Number(value));
    case 'unitValue':
      return context.formatAmount(value as Money);
    case 'assigneeId':
      return context.getMemberName(text);
    case 'recipientPartyId':
    case 'presentPartyIds':
      return [value]
        .flat()
        .map(id => findById(rows.caseParties, String(id))?.name ?? t('values.unknownParty'))
        .join(', ');
    case 'photoId': {
      const photoNumber = findById(rows.photos, text)?.photoNumber;
      return photoNumber ? t('values.photo', { photoNumber }) : t('values.unknownPhoto');
    }
    default:
      return text;
  }
}

/** Returns each value that `entry` replaced, with its replacement, in the user's words. */
export function describeChanges(
  context: DescriptionContext,
  entry: AuditEntry,
): ChangeDescription[] {
  const describeChange = (field: string, previousValue: unknown, value: unknown) => ({
    field: getFieldLabel(context, field),
    previousText: formatFieldValue(context, field, previousValue),
    text: formatFieldValue(context, field, value),
  });

  if ('changes' in entry) {
    return entry.changes.map(({ field, previousValue, value }) =>
      describeChange(field, previousValue, value),
    );
  }
  if (entry.action === 'case.reassigned' && entry.previousAssigneeId !== null) {
    return [describeChange('assigneeId', entry.previousAssigneeId, entry.assigneeId)];
  }
  if (entry.action === 'member.role_changed') {
    const previousText = context.t(`common:role.${entry.previousRole}`);
    const text = context.t(`common:role.${entry.role}`);
    return [{ field: getFieldLabel(context, 'role'), previousText, text }];
  }
  return [];
}
