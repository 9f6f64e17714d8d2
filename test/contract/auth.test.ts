import { createApiClient, TEST_PASSWORD } from '../helpers/apiClient';
import { buildErrorResponse, describeContract } from './describeContract';

const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated');

describeContract(context => {
  const createClient = accessToken => createApiClient(context.server.baseUrl, accessToken);
  const refreshTokens = ({ refreshToken }) =>
    createClient().post('/auth/refresh', { refreshToken });

  it('signs in with an e-mail address in another letter case', async () => {
    const credentials = {
      email: ` ${context.admin.email.toUpperCase()} `,
      password: TEST_PASSWORD,
    };

    const { body } = await createClient().post('/auth/login', credentials);

    expect(body).toEqual({ accessToken: expect.any(String), refreshToken: expect.any(String) });
  });

  it.each([
    ['an incorrect password', { password: 'incorrect password' }],
    ['an unknown e-mail address', { email: 'unknown@example.org' }],
  ])('rejects a sign-in with %s', async (_description, overrides) => {
    const credentials = { email: context.admin.email, password: TEST_PASSWORD, ...overrides };

    const response = await createClient().post('/auth/login', credentials);

    expect(response).toMatchObject(buildErrorResponse(401, 'invalid_credentials'));
  });

  it('rejects a second sign-up with one e-mail address', async () => {
    const request = { email: context.admin.email, password: TEST_PASSWORD, displayName: 'Samir' };

    const response = await createClient().post('/auth/signup', request);

    expect(response).toMatchObject(buildErrorResponse(409, 'email_taken'));
  });

  it('names the invalid field of a sign-up', async () => {
    const request = { email: 'samir@example.org', password: 'short', displayName: 'Samir' };

    const { body } = await createClient().post('/auth/signup', request);

    expect(body).toEqual({
      error: { code: 'invalid_request', message: 'password: Use at least 10 characters.' },
    });
  });

  it.each([undefined, 'unknown'])('rejects a request whose access token is %s', async token => {
    expect(await createClient(token).get('/sync/pull')).toMatchObject(UNAUTHENTICATED);
  });

  it('exchanges a refresh token for a working access token', async () => {
    const { body: tokens } = await refreshTokens(context.admin.tokens);

    const { body } = await createClient(tokens.accessToken).get('/account');

    expect(body.member.id).toBe(context.admin.member.id);
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    await refreshTokens(context.admin.tokens);

    expect((await refreshTokens(context.admin.tokens)).status).toBe(200);
  });

  it('rejects a refresh token once its successor has been used', async () => {
    const { body: successorTokens } = await refreshTokens(context.admin.tokens);
    await refreshTokens(successorTokens);

    expect(await refreshTokens(context.admin.tokens)).toMatchObject(UNAUTHENTICATED);
  });

  it('invalidates both tokens on sign-out', async () => {
    await context.admin.post('/auth/logout');

    expect(await context.admin.get('/account')).toMatchObject(UNAUTHENTICATED);
    expect(await refreshTokens(context.admin.tokens)).toMatchObject(UNAUTHENTICATED);
  });

  it('accepts a repeated sign-out', async () => {
    await context.admin.post('/auth/logout');

    expect((await context.admin.post('/auth/logout')).status).toBe(200);
  });
});
