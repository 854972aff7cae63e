import type { NetworkInterfaceInfo } from 'node:os';

// Home networks first, since VPNs and container bridges mostly use the other private ranges.
const PRIVATE_IPV4_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Returns the address of `interfaces` that a phone on the same network is most likely to reach. */
export function findLanHost(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const addresses = Object.values(interfaces).flatMap(
    (assignments) => assignments?.map(({ address }) => address) ?? [],
  );
  const [host] = PRIVATE_IPV4_PATTERNS.flatMap((pattern) =>
    addresses.filter((address) => pattern.test(address)),
  );
  if (!host) {
    throw new Error('No private IPv4 address found. Pass one: npm run dev:lan -- --host ADDRESS');
  }
  return host;
}
