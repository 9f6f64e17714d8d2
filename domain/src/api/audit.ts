import { z } from 'zod';
import { EXPORT_KINDS, type AuditEvent } from '../model/audit';
import { idSchema, localTimestampSchema } from '../validation/values';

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

/** The query of `GET /audit`. `cursor` is that of the previous page, and asks for older events. */
export const auditQuerySchema = z.object({
  caseId: idSchema.optional(),
  cursor: z.coerce.number().pipe(z.int32().min(1)).optional(),
});

/** The response of `GET /audit`, newest event first. */
export interface AuditPage {
  auditEvents: AuditEvent[];
  cursor: string;
  hasMore: boolean;
}
