import { z } from 'zod';
import { EXPORT_KINDS, type AuditEvent } from '../model/audit';
import { idSchema, localTimestampSchema, timestampSchema } from '../validation/values';

/** The body of `POST /audit`, which records only exports. A repeated `id` is recorded once. */
export const recordExportSchema = z.object({
  id: idSchema.optional(),
  action: z.literal('export'),
  kind: z.enum(EXPORT_KINDS).default('backup'),
  caseId: idSchema.nullable().default(null),
  caseCount: z.int32().min(0).optional(),
  version: z.int32().min(1).optional(),
  occurredAt: localTimestampSchema.optional(),
});

export type RecordExportRequest = z.input<typeof recordExportSchema>;

export const AUDIT_CATEGORIES = [
  'cases',
  'notes',
  'media',
  'fieldRecords',
  'reports',
  'assistant',
  'exports',
  'team',
  'accounts',
] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** An event is in a category if its `action` starts with one of the category's prefixes. */
export const AUDIT_ACTION_PREFIXES: Record<AuditCategory, string[]> = {
  cases: ['case.'],
  notes: ['note.'],
  media: ['photo.', 'document.', 'media.'],
  fieldRecords: ['party.', 'visit.', 'inventory_item.'],
  reports: ['report.'],
  assistant: ['assistant.', 'report.suggestion_accepted'],
  exports: ['export'],
  team: ['firm.', 'member.'],
  accounts: ['account.'],
};

/** The query of `GET /audit`. `cursor` is that of the previous page, and asks for older events. */
export const auditQuerySchema = z.object({
  caseId: idSchema.optional(),
  cursor: z.coerce.number().pipe(z.int32().min(1)).optional(),
  actorId: idSchema.optional(),
  category: z.enum(AUDIT_CATEGORIES).optional(),
  /** `from` and `to` are inclusive bounds on an event's `at`. */
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
});

export type AuditQuery = z.output<typeof auditQuerySchema>;

/** The response of `GET /audit`, newest event first. */
export interface AuditPage {
  auditEvents: AuditEvent[];
  cursor: string;
  hasMore: boolean;
}
