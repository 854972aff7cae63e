import { getCallerAddress } from './callerAddress';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['198.51.100.7, 203.0.113.9, 192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::9', '2001:db8:1:2::/64'],
  ['2001:db8::4:5:6:7:8', '2001:db8:0:4::/64'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  [undefined, 'unknown'],
])('counts X-Forwarded-For %j under %s', (header, expected) => {
  expect(getCallerAddress(header)).toBe(expected);
});
