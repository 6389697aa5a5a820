import type { IncomingMessage } from "node:http";

import { ipKeyGenerator } from "express-rate-limit";
import proxyAddr from "proxy-addr";

/** Some proxies append the client's port, which changes with every connection. */
const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/**
 * Returns the client's IPv4 address or IPv6 subnet. Only the last `trustedProxyCount` entries of
 * X-Forwarded-For count, because the client can write the others.
 */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  // A socket that has already closed has no address.
  const address = proxyAddr(request, (_address, hopIndex) => hopIndex < trustedProxyCount) ?? "";
  return ipKeyGenerator(address.replace(ADDRESS_WITH_PORT, "$1$2"));
}
