import { findLanHost } from './lanHost';

test('prefers a home network to a container bridge and a VPN', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1' }],
    docker0: [{ address: '172.17.0.1' }],
    tun0: [{ address: '10.8.0.2' }],
    wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  };
  expect(findLanHost(interfaces)).toBe('192.168.1.20');
});

test('names the --host option when there is no private address', () => {
  expect(() => findLanHost({ lo: [{ address: '127.0.0.1' }] })).toThrow('--host');
});
