import { serverAddress } from './serverAddress';

test.each([
  [' chores.example.com ', 'https://chores.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['kitchen.local', 'http://kitchen.local'],
  ['HTTPS://example.com/chores/', 'https://example.com/chores'],
  ['http://192.168.1.20:3000/app/', 'http://192.168.1.20:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['http://app', 'http://app'],
])('the address “%s” means %s', (typed, address) => {
  expect(serverAddress.parse(typed)).toBe(address);
});

test.each(['', 'my server', 'ftp://example.com', 'sam@example.com', 'http://'])(
  '“%s” is not an address',
  (typed) => {
    expect(serverAddress.safeParse(typed).error?.issues[0].message).toMatch(/^Enter the address/);
  },
);
