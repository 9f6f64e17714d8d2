import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { startDevice } from '../../../test/helpers/testDevice';
import { normaliseServerUrl, selectServer } from './serverUrl';

describe('normaliseServerUrl', () => {
  it.each(['cases.example.org', ' Cases.Example.org ', 'HTTPS://cases.example.org/'])(
    'reads "%s" as an https URL',
    address => {
      expect(normaliseServerUrl(address)).toBe('https://cases.example.org');
    },
  );

  it('keeps the port and the path', () => {
    expect(normaliseServerUrl('example.org:8443/Jurat/')).toBe('https://example.org:8443/Jurat');
  });

  it.each(['', 'my server', 'ftp://example.org', 'amara@example.org', 'a'.repeat(101)])(
    'refuses "%s"',
    address => {
      expect(normaliseServerUrl(address)).toBeNull();
    },
  );
});

describe('selectServer', () => {
  const firm = setUpFakeServer();

  it('stores the address of a server that answers', async () => {
    const { platform, runtime } = await startDevice(null);
    platform.network.stubNextResponse('/health', 200, {});

    await selectServer(platform, runtime.preferences, `${firm.server.baseUrl}/`);

    expect(runtime.preferences.values.getState().serverUrl).toBe(firm.server.baseUrl);
  });

  it('reports a server that does not answer', async () => {
    const { platform, runtime } = await startDevice(null);
    platform.network.dropNextRequest('/health');

    expect(await selectServer(platform, runtime.preferences, firm.server.baseUrl)).toBe(
      'unreachable',
    );
  });

  it('refuses http in a release build', async () => {
    const { platform, runtime } = await startDevice(null);
    platform.serverPolicy.requiresHttps = true;

    expect(await selectServer(platform, runtime.preferences, firm.server.baseUrl)).toBe('insecure');
  });
});
