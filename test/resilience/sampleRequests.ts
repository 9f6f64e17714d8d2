import { randomUUID } from 'node:crypto';
import type { IssuedResetCode, SignedInDevice } from '@jurat/domain/api/account';
import {
  buildUploadForm,
  createFirmWithAdmin,
  joinAsMember,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
  TEST_PASSWORD,
} from '../helpers/apiClient';
import { pushUploadedPhoto } from '../helpers/mediaRows';
import { buildNoteCreate, buildReportSave } from '../helpers/mutationBuilders';
import { createJpeg } from '../helpers/sampleFiles';

export const STUB_MODEL = { generateSuggestion: async () => 'I attended the property.' };

/** Creates a firm whose officer has a case with a photo and a report. */
export async function createSampleFirm(baseUrl: string) {
  const admin = await createFirmWithAdmin(baseUrl);
  const [officer, colleague] = await Promise.all([joinAsMember(admin), joinAsMember(admin)]);
  const caseId = await pushCase(admin, { assigneeId: officer.member.id });
  const photo = await pushUploadedPhoto(officer, caseId, await createJpeg());
  const reportSave = buildReportSave({ caseId });
  await pushAcceptedMutations(officer, [reportSave]);
  return { admin, officer, colleague, caseId, photo, reportId: reportSave.payload.id };
}

type SampleFirm = Awaited<ReturnType<typeof createSampleFirm>>;

interface RequestParts {
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
}

function buildAssistantRequest({ caseId }: SampleFirm): RequestParts {
  const material = {
    notes: [{ text: 'Door was locked', recordedAt: { date: '8 January', time: '09:30' } }],
    parties: [{ placeholder: '[PERSON_1]', role: 'occupant' }],
    inventoryItems: [{ description: 'Espresso machine', quantity: 1 }],
  };
  return {
    body: { caseId, caseType: 'finding', body: 'I came.', selection: 'I came.', ...material },
  };
}

const credentials = { password: TEST_PASSWORD, deviceName: 'Pixel' };

/** Routes that take no input have no entry. */
const REQUEST_BUILDERS: Record<string, (firm: SampleFirm) => RequestParts | Promise<RequestParts>> =
  {
    'POST /auth/signup': () => ({
      body: { email: `${randomUUID()}@example.org`, displayName: 'Olivia', ...credentials },
    }),
    'POST /auth/login': ({ colleague }) => ({ body: { email: colleague.email, ...credentials } }),
    'POST /auth/password-reset': async ({ admin, colleague }) => {
      const { email, resetCode } = await requireSuccess(
        admin.post<IssuedResetCode>(`/members/${colleague.member.id}/reset-code`),
      );
      return { body: { email, resetCode, ...credentials } };
    },
    'POST /auth/refresh': ({ officer }) => ({
      body: { refreshToken: officer.tokens.refreshToken },
    }),
    'POST /sync/push': ({ caseId }) => ({ body: { mutations: [buildNoteCreate({ caseId })] } }),
    'PATCH /account': () => ({ body: { displayName: 'Olivia' } }),
    'POST /account/password': () => ({
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    }),
    'DELETE /account/devices/:id': async ({ officer }) => {
      await officer.post('/auth/login', { email: officer.email, ...credentials });
      const { body } = await officer.get<{ devices: SignedInDevice[] }>('/account/devices');
      return { id: body.devices.at(-1)?.id };
    },
    'POST /account/deletion-request': () => ({ body: { password: TEST_PASSWORD } }),
    'POST /firms': () => ({ body: { name: 'Finch', language: 'fr', timeZone: 'Europe/Paris' } }),
    'POST /firms/join': ({ admin }) => ({ body: { inviteCode: admin.firm.inviteCode } }),
    'PATCH /firm': ({ admin }) => ({ body: admin.firm }),
    'PATCH /members/:id': ({ colleague }) => ({
      id: colleague.member.id,
      body: { role: 'clerk', active: true },
    }),
    'POST /members/:id/reset-code': ({ colleague }) => ({ id: colleague.member.id }),
    'POST /members/:id/deletion': async ({ admin }) => {
      const requester = await joinAsMember(admin);
      await requester.post('/account/deletion-request', { password: TEST_PASSWORD });
      return { id: requester.member.id };
    },
    'GET /audit': ({ caseId }) => ({ query: { caseId } }),
    'POST /audit': ({ caseId, admin }) => ({
      body: {
        id: randomUUID(),
        action: 'export',
        kind: 'backup',
        caseId,
        caseCount: 1,
        version: 1,
        occurredAt: admin.firm.createdAt,
      },
    }),
    'POST /media': ({ photo }) => ({ body: buildUploadForm(photo) }),
    'GET /media/:id': ({ photo }) => ({ id: photo.id }),
    'GET /media/:id/thumbnail': ({ photo }) => ({ id: photo.id }),
    'GET /reports/:id/pdf': ({ reportId }) => ({ id: reportId }),
    'POST /ai/draft': buildAssistantRequest,
    'POST /ai/restructure': buildAssistantRequest,
    'POST /ai/rephrase': buildAssistantRequest,
  };

/** Returns a valid request for `route`, such as "GET /media/:id", about the data of `firm`. */
export async function buildSampleRequest(route: string, firm: SampleFirm) {
  const [method = '', pattern = ''] = route.split(' ');
  const { id = '', query, body } = (await REQUEST_BUILDERS[route]?.(firm)) ?? {};
  return { method, path: `${pattern.replace(':id', id)}?${new URLSearchParams(query)}`, body };
}
