import { readTransport, transportSettingsSchema } from './transportSettings';

it('reads TRUSTED_PROXIES as a list of addresses and ranges', () => {
  const settings = transportSettingsSchema.parse({ TRUSTED_PROXIES: ' ::1, 10.0.0.0/24,' });

  expect(readTransport(settings).trustedProxies).toEqual(['::1', '10.0.0.0/24']);
});

it.each([
  [{ TRUSTED_PROXIES: ',' }, 'TLS is required'],
  [{ TLS_CERTIFICATE_FILE: __filename, TRUSTED_PROXIES: '::1' }, 'must be set together'],
  [{ TLS_CERTIFICATE_FILE: __filename, TLS_KEY_FILE: __dirname }, 'TLS_KEY_FILE is not readable'],
  [{ TLS_CERTIFICATE_FILE: __filename, TLS_KEY_FILE: __filename }, 'must be a PEM certificate'],
])('rejects invalid settings %#', (variables, expectedMessage) => {
  expect(() => readTransport(transportSettingsSchema.parse(variables))).toThrow(expectedMessage);
});
