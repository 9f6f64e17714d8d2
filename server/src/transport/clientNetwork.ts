import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The interface name after a link-local address, which ipaddr.js cannot always parse. */
const ZONE_SUFFIX = /%.*/;

/** Returns the client's IPv4 address, or its IPv6 /64, within which it can take any address. */
export function getClientNetwork({ ip }: Pick<Request, 'ip'>): string | undefined {
  if (ip === undefined) {
    return undefined;
  }
  const address = ipaddr.process(ip.replace(ZONE_SUFFIX, ''));
  return address instanceof ipaddr.IPv6
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
