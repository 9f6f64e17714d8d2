import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range')
  .refine(address => !address.endsWith('/0'), 'must not cover every address');

export const transportSettingsSchema = z.object({
  /** Unset, the server listens on every interface. */
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TLS_CERTIFICATE_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
});

type TransportSettings = z.output<typeof transportSettingsSchema>;

export interface Transport {
  listenAddress: string | undefined;
  port: number;
  /** `null` when a proxy terminates TLS. */
  tlsCredentials: { cert: Buffer; key: Buffer } | null;
  trustedProxies: string[];
}

function readPemFile(
  settings: TransportSettings,
  variableName: 'TLS_CERTIFICATE_FILE' | 'TLS_KEY_FILE',
): Buffer {
  const filePath = settings[variableName];
  if (!filePath) {
    throw new Error('TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together');
  }
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new Error(`${variableName} is not readable`, { cause: error });
  }
}

function readTlsCredentials(settings: TransportSettings): Transport['tlsCredentials'] {
  if (!settings.TLS_CERTIFICATE_FILE && !settings.TLS_KEY_FILE) {
    return null;
  }
  const cert = readPemFile(settings, 'TLS_CERTIFICATE_FILE');
  const key = readPemFile(settings, 'TLS_KEY_FILE');
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new Error('TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be a PEM certificate and its key', {
      cause: error,
    });
  }
  return { cert, key };
}

/** Throws unless the server or a declared proxy terminates TLS. */
export function readTransport(settings: TransportSettings): Transport {
  const { LISTEN_ADDRESS: listenAddress, PORT: port, TRUSTED_PROXIES: trustedProxies } = settings;
  const tlsCredentials = readTlsCredentials(settings);
  if (!tlsCredentials && trustedProxies.length === 0) {
    throw new Error(
      'TLS is required. Set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, ' +
        'or set TRUSTED_PROXIES to the address of the proxy that terminates TLS',
    );
  }
  return { listenAddress, port, tlsCredentials, trustedProxies };
}
