/** Every error that the API returns. The app translates `message` by its code. */
export const ERROR_CATALOGUE = {
  // Requests
  invalid_request: { status: 422, message: 'Some of the details are not valid.' },
  malformed_request: { status: 400, message: 'The request could not be read.' },
  request_too_large: { status: 413, message: 'This is too much to send at once.' },
  rate_limited: { status: 429, message: 'Too many attempts. Wait a few minutes and try again.' },
  not_found: { status: 404, message: 'This item is not available.' },
  internal_error: { status: 500, message: 'The server had a problem. Try again shortly.' },

  // Accounts
  invalid_credentials: { status: 401, message: 'The e-mail address or password is incorrect.' },
  unauthenticated: { status: 401, message: 'Your session has expired. Sign in again.' },
  device_revoked: { status: 401, message: 'This phone was signed out from another device.' },
  account_deleted: { status: 401, message: 'Your account has been deleted.' },
  incorrect_password: { status: 422, message: 'This password is incorrect.' },
  invalid_reset_code: {
    status: 422,
    message: 'This code has expired, has been used, or is not for this e-mail address.',
  },
  email_taken: { status: 409, message: 'An account with this e-mail address already exists.' },

  // Firms
  firm_required: { status: 403, message: 'Create or join a firm first.' },
  already_member: { status: 409, message: 'You already belong to a firm.' },
  firm_limit_reached: {
    status: 403,
    message: 'This server accepts no more firms. Ask your admin for an invite code.',
  },
  invalid_invite_code: { status: 422, message: 'No firm has this invite code.' },
  member_deactivated: { status: 403, message: 'An admin has ended your access to this firm.' },
  member_inactive: { status: 422, message: 'This member is deactivated. Reactivate them first.' },
  role_forbidden: { status: 403, message: 'Your role does not allow this.' },
  last_admin: { status: 422, message: 'A firm needs an admin. Appoint another one first.' },

  // Mutations
  case_not_found: { status: 403, message: 'The server has not received this case yet.' },
  item_not_found: { status: 422, message: 'The server has not received this item yet.' },
  restore_incomplete: {
    status: 422,
    message: 'The server was restored from a backup. This waits for a colleague’s phone to sync.',
  },
  case_forbidden: { status: 403, message: 'You no longer have access to this case.' },
  case_archived: { status: 422, message: 'This case is archived and cannot be changed.' },
  duplicate_id: { status: 422, message: 'This item has already been added.' },
  due_date_before_creation: {
    status: 422,
    message: 'The due date cannot be earlier than the day the case was created.',
  },
  invalid_assignee: { status: 422, message: 'This person is no longer an active member.' },
  invalid_transition: { status: 422, message: 'A case cannot move between these two statuses.' },
  stale_status: { status: 422, message: 'Someone else changed the status of this case first.' },
  media_in_final_report: {
    status: 422,
    message: 'This is part of a final report and cannot be deleted.',
  },
  visit_outcome_recorded: { status: 422, message: 'This attempt already has an outcome.' },

  // Media
  file_too_large: { status: 413, message: 'This file is larger than 25 MB.' },
  file_empty: { status: 422, message: 'This file is empty.' },
  file_truncated: { status: 422, message: 'This file is incomplete or damaged.' },
  file_type_unsupported: { status: 422, message: 'This file is not a PDF or an image.' },
  file_hash_mismatch: { status: 422, message: 'The file changed on its way to the server.' },
  server_storage_full: { status: 507, message: 'The server has run out of storage space.' },

  // Assistant
  assistant_unavailable: { status: 502, message: 'Assistant unavailable, try again' },
  assistant_not_configured: {
    status: 503,
    message: 'The assistant is not set up on this server. Ask your admin.',
  },
  assistant_text_required: { status: 422, message: 'Write or select some text first.' },
  assistant_request_too_large: {
    status: 413,
    message:
      'This case has more text than the assistant can read (120,000 characters). Start from the report template instead.',
  },

  // Reports
  report_uploads_pending: {
    status: 409,
    message: 'The PDF will be ready once all its photos have been uploaded.',
  },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export interface ErrorDetail {
  status: number;
  code: ErrorCode;
  message: string;
}

export function getErrorDetail(code: ErrorCode): ErrorDetail {
  return { code, ...ERROR_CATALOGUE[code] };
}

/** A failure from the catalogue, thrown by the server's services and by the app's. */
export class CatalogueError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = ERROR_CATALOGUE[code].message) {
    super(message);
    this.name = 'CatalogueError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof CatalogueError && error.code === code;
}
