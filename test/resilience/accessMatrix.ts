// Each policy gives, for each caller, "ok" or the code of the error.

const EVERYONE = {
  assignedOfficer: 'ok',
  otherOfficer: 'ok',
  clerk: 'ok',
  admin: 'ok',
  otherFirmAdmin: 'ok',
  deactivatedAdmin: 'ok',
  userWithoutFirm: 'ok',
  noToken: 'ok',
};
const USERS = { ...EVERYONE, deactivatedAdmin: 'member_deactivated', noToken: 'unauthenticated' };
const MEMBERS = { ...USERS, userWithoutFirm: 'firm_required' };
const ADMINS = {
  ...MEMBERS,
  assignedOfficer: 'role_forbidden',
  otherOfficer: 'role_forbidden',
  clerk: 'role_forbidden',
};
const SAME_FIRM_ADMINS = { ...ADMINS, otherFirmAdmin: 'not_found' };
const CASE_READERS = { ...MEMBERS, otherOfficer: 'not_found', otherFirmAdmin: 'not_found' };
const DEVICE_OWNER = {
  ...CASE_READERS,
  clerk: 'not_found',
  admin: 'not_found',
  userWithoutFirm: 'not_found',
};
const USERS_WITHOUT_FIRM = {
  ...USERS,
  assignedOfficer: 'already_member',
  otherOfficer: 'already_member',
  clerk: 'already_member',
  admin: 'already_member',
  otherFirmAdmin: 'already_member',
};

/** Every route of the API, with the outcomes of its request in sampleRequests.ts. */
export const ACCESS_MATRIX = {
  'GET /health': EVERYONE,
  'POST /auth/signup': EVERYONE,
  'POST /auth/login': EVERYONE,
  'POST /auth/password-reset': EVERYONE,
  'POST /auth/refresh': EVERYONE,
  'POST /auth/logout': { ...EVERYONE, noToken: 'unauthenticated' },
  'POST /sync/push': {
    ...MEMBERS,
    otherOfficer: 'case_forbidden',
    otherFirmAdmin: 'case_not_found',
  },
  'GET /sync/pull': MEMBERS,
  'GET /account': USERS,
  'PATCH /account': MEMBERS,
  'POST /account/password': USERS,
  'GET /account/devices': USERS,
  'DELETE /account/devices/:id': DEVICE_OWNER,
  'GET /account/deletion-request': USERS,
  'POST /account/deletion-request': { ...USERS, admin: 'last_admin' },
  'POST /firms': USERS_WITHOUT_FIRM,
  'POST /firms/join': USERS_WITHOUT_FIRM,
  'PATCH /firm': ADMINS,
  'POST /firm/invite-code': ADMINS,
  'GET /members': ADMINS,
  'PATCH /members/:id': SAME_FIRM_ADMINS,
  'POST /members/:id/reset-code': SAME_FIRM_ADMINS,
  'POST /members/:id/deletion': SAME_FIRM_ADMINS,
  'GET /audit': CASE_READERS,
  'POST /audit': CASE_READERS,
  'POST /media': { ...MEMBERS, otherOfficer: 'case_forbidden', otherFirmAdmin: 'item_not_found' },
  'GET /media/:id': CASE_READERS,
  'GET /media/:id/thumbnail': CASE_READERS,
  'GET /reports/:id/pdf': CASE_READERS,
  'POST /ai/draft': CASE_READERS,
  'POST /ai/restructure': CASE_READERS,
  'POST /ai/rephrase': CASE_READERS,
};
