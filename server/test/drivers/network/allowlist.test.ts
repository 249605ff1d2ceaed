import { expect, test } from 'vitest';
import { isAddressAllowed } from '../../../src/drivers/network/allowlist.js';

test.each(['10.0.0.5', '192.168.1.10', '198.51.100.7', '2001:db8::1'])('allows %s by default', (address) => {
  expect(isAddressAllowed(address, undefined)).toBe(true);
});

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1', '0.0.0.0', '::', '169.254.10.20', 'fe80::1', '224.0.0.1'])(
  'denies %s by default',
  (address) => {
    expect(isAddressAllowed(address, undefined)).toBe(false);
  },
);

test('allows only the listed ranges when a list is set', () => {
  const allowlist = ['192.0.2.0/24', '2001:db8::/32'];

  const allowedAddresses = ['192.0.2.9', '::ffff:192.0.2.9', '2001:db8::1', '10.0.0.5'].filter((address) =>
    isAddressAllowed(address, allowlist),
  );

  expect(allowedAddresses).toEqual(['192.0.2.9', '::ffff:192.0.2.9', '2001:db8::1']);
});
