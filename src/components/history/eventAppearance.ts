import type { AuditAction, AuditEntry } from '@jurat/domain/model/audit';
import { CASE_STATUS_APPEARANCE, type Appearance, type IconName } from '../../constants/appearance';

const DELETION: Appearance = { icon: 'trash-can-outline', colorVariant: 'red' };
const RETRACTION: Appearance = { icon: 'format-strikethrough-variant', colorVariant: 'red' };
const CONFLICT: Appearance = { icon: 'call-split', colorVariant: 'red' };

const APPEARANCES_BY_ACTION: Partial<Record<AuditAction, Appearance>> = {
  'case.updated': { icon: 'pencil-outline', colorVariant: 'indigo' },
  'case.reassigned': { icon: 'account-switch-outline', colorVariant: 'blue' },
  'case.visit_planned': { icon: 'calendar-clock-outline', colorVariant: 'indigo' },
  'case.withdrawn': { icon: 'cancel', colorVariant: 'red' },
  'note.retracted': RETRACTION,
  'visit.retracted': RETRACTION,
  'photo.deleted': DELETION,
  'document.deleted': DELETION,
  'party.deleted': DELETION,
  'inventory_item.deleted': DELETION,
  'member.deleted': DELETION,
  'member.deactivated': { icon: 'account-off-outline', colorVariant: 'red' },
  'media.uploaded': { icon: 'cloud-check-outline', colorVariant: 'grey' },
  'report.conflict_detected': CONFLICT,
  'report.finalise_failed': CONFLICT,
  'report.finalised': { icon: 'lock-check-outline', colorVariant: 'green' },
};

/** An action's subject is the part of its name before the dot. */
const ICONS_BY_SUBJECT: Record<string, IconName> = {
  case: 'briefcase-outline',
  note: 'note-text-outline',
  photo: 'camera-outline',
  document: 'paperclip',
  report: 'file-document-outline',
  party: 'account-outline',
  visit: 'map-marker-outline',
  inventory_item: 'package-variant-closed',
  assistant: 'creation-outline',
  export: 'export-variant',
  firm: 'domain',
  member: 'account-group-outline',
  account: 'shield-key-outline',
};

export function getEventAppearance(entry: AuditEntry): Appearance {
  if (entry.action === 'case.status_changed') {
    return CASE_STATUS_APPEARANCE[entry.toStatus];
  }
  const [subject = ''] = entry.action.split('.');
  const icon = ICONS_BY_SUBJECT[subject] ?? 'history';
  return APPEARANCES_BY_ACTION[entry.action] ?? { icon, colorVariant: 'indigo' };
}
