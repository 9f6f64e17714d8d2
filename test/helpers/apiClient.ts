import { createHash, randomUUID } from 'node:crypto';
import type {
  CreateFirmRequest,
  Membership,
  SignUpRequest,
  Tokens,
} from '@jurat/domain/api/account';
import type { AuditPage } from '@jurat/domain/api/audit';
import type { MutationResult, PullResponse, PushResponse } from '@jurat/domain/api/sync';
import type { AuditEvent } from '@jurat/domain/model/audit';
import type { Member, Role } from '@jurat/domain/model/firm';
import type { MediaKind } from '@jurat/domain/model/media';
import { mergeRowSets } from '@jurat/domain/model/rowSet';
import type { PayloadInput } from '@jurat/domain/mutations/schemas';
import { buildCaseCreate } from './mutationBuilders';

export const TEST_PASSWORD = 'correct horse battery';

interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** The parsed JSON, or a `Buffer` for any other content type. */
  body: Body;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A signed-up user, whose requests carry `tokens.accessToken`. */
export interface TestUser extends ApiClient {
  email: string;
  password: string;
  tokens: Tokens;
}

export type TestMember = TestUser & Membership;

/** Requests resolve for every status. A `FormData` body is sent as multipart, any other as JSON. */
export function createApiClient(baseUrl: string, accessToken?: string) {
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    const isMultipart = body instanceof FormData;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(!isMultipart && { 'Content-Type': 'application/json' }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('Content-Type')?.startsWith('application/json');
    return { status, headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }

  return {
    baseUrl,
    sendRequest,
    get: <Body>(path: string) => sendRequest<Body>('GET', path),
    post: <Body>(path: string, body?: unknown) => sendRequest<Body>('POST', path, body),
    patch: <Body>(path: string, body?: unknown) => sendRequest<Body>('PATCH', path, body),
    delete: <Body>(path: string) => sendRequest<Body>('DELETE', path),
  };
}

/** Returns the body of a 200 response and throws for any other, so that a set-up fails early. */
export async function requireSuccess<Body>(request: Promise<ApiResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status !== 200) {
    throw new Error(`Expected status 200, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export async function signUpUser(
  baseUrl: string,
  overrides: Partial<SignUpRequest> = {},
): Promise<TestUser> {
  const request = {
    email: `${randomUUID()}@example.org`,
    password: TEST_PASSWORD,
    displayName: 'Olivia Marlow',
    ...overrides,
  };
  const tokens = await requireSuccess(
    createApiClient(baseUrl).post<Tokens>('/auth/signup', request),
  );
  const { email, password } = request;
  return { ...createApiClient(baseUrl, tokens.accessToken), email, password, tokens };
}

export async function createFirmWithAdmin(
  baseUrl: string,
  overrides: Partial<CreateFirmRequest> = {},
): Promise<TestMember> {
  const user = await signUpUser(baseUrl);
  const request = { name: 'Marlow & Finch', ...overrides };
  return { ...user, ...(await requireSuccess(user.post<Membership>('/firms', request))) };
}

/** Signs up a new user, who joins the firm of `admin` and is given `role`. */
export async function joinAsMember(
  admin: TestMember,
  role: Role = 'officer',
  overrides: Partial<SignUpRequest> = {},
): Promise<TestMember> {
  const user = await signUpUser(admin.baseUrl, { displayName: 'Samir Finch', ...overrides });
  const { inviteCode } = admin.firm;
  const membership = await requireSuccess(user.post<Membership>('/firms/join', { inviteCode }));
  if (role === membership.member.role) {
    return { ...user, ...membership };
  }
  const { member } = await requireSuccess(
    admin.patch<{ member: Member }>(`/members/${membership.member.id}`, { role }),
  );
  return { ...user, ...membership, member };
}

/** Returns one result for each of `mutations`, rejections included. */
export async function pushMutations(
  client: ApiClient,
  mutations: unknown[],
): Promise<MutationResult[]> {
  const { results } = await requireSuccess(client.post<PushResponse>('/sync/push', { mutations }));
  return results;
}

/** Pushes the mutations of a test's set-up, and throws if one is rejected. */
export async function pushAcceptedMutations(client: ApiClient, mutations: unknown[]) {
  const results = await pushMutations(client, mutations);
  const rejection = results.find(result => result.outcome === 'rejected');
  if (rejection) {
    throw new Error(`A set-up mutation was rejected: ${JSON.stringify(rejection.error)}`);
  }
}

/** Creates a case and returns its id. */
export async function pushCase(
  client: ApiClient,
  overrides: Partial<PayloadInput<'case.create'>> = {},
): Promise<string> {
  const mutation = buildCaseCreate(overrides);
  await pushAcceptedMutations(client, [mutation]);
  return mutation.payload.id;
}

export function pullPage(client: ApiClient, cursor?: string): Promise<PullResponse> {
  const query = cursor === undefined ? '' : `?since=${encodeURIComponent(cursor)}`;
  return requireSuccess(client.get<PullResponse>(`/sync/pull${query}`));
}

/** Pulls every page after `cursor`, or from zero, and returns them merged into one response. */
export async function pullAll(client: ApiClient, cursor?: string): Promise<PullResponse> {
  const page = await pullPage(client, cursor);
  if (!page.hasMore) {
    return page;
  }
  const remainder = await pullAll(client, page.cursor);
  return {
    ...remainder,
    changes: {
      ...mergeRowSets([page.changes, remainder.changes]),
      firms: [...page.changes.firms, ...remainder.changes.firms],
      members: [...page.changes.members, ...remainder.changes.members],
    },
    removedCaseIds: [...page.removedCaseIds, ...remainder.removedCaseIds],
    resetRequired: page.resetRequired || remainder.resetRequired,
  };
}

/** Returns the latest events of a case, or of the firm without `caseId`, newest first. */
export async function fetchAuditEvents(client: ApiClient, caseId?: string): Promise<AuditEvent[]> {
  const path = caseId === undefined ? '/audit' : `/audit?caseId=${caseId}`;
  const { auditEvents } = await requireSuccess(client.get<AuditPage>(path));
  return auditEvents;
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Returns the fields that `photo.create` and `document.create` need for a file with `content`. */
export function describeFile(content: Uint8Array): { sizeBytes: number; sha256: string } {
  return { sizeBytes: content.length, sha256: computeSha256(content) };
}

interface MediaUpload {
  id: string;
  caseId: string;
  kind: MediaKind;
  content: Uint8Array;
  /** Defaults to the hash of `content`. */
  sha256?: string;
}

export function buildUploadForm(upload: MediaUpload): FormData {
  const formData = new FormData();
  formData.append('id', upload.id);
  formData.append('caseId', upload.caseId);
  formData.append('kind', upload.kind);
  formData.append('sha256', upload.sha256 ?? computeSha256(upload.content));
  formData.append('file', new Blob([new Uint8Array(upload.content)]), upload.id);
  return formData;
}

export function uploadMedia(client: ApiClient, upload: MediaUpload) {
  return client.post<{ id: string; mediaUrl: string }>('/media', buildUploadForm(upload));
}
