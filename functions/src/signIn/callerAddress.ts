import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the address that a caller's requests are counted under. Only the last X-Forwarded-For
 * entry is written by Google's front end; the caller can forge the others.
 */
export function getCallerAddress(forwardedForHeader: string | undefined): string {
  const address = forwardedForHeader?.split(',').at(-1)?.trim() ?? 'unknown';
  return isIPv6(address) ? getNetworkPrefix(address) : address;
}

/** One subscriber controls a whole /64 network, so its addresses share one limit. */
function getNetworkPrefix(ipv6Address: string): string {
  const [head = [], tail = []] = ipv6Address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...omittedGroups, ...tail];
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}
