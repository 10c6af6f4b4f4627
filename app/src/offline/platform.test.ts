jest.mock('expo-device', () => ({ modelName: 'Pixel 8' }));

test('a phone is named by its model', () => {
  expect(jest.requireActual('./platform').deviceName).toBe('Pixel 8');
});

test.each([
  ['Safari on iPhone', '(iPhone; CPU iPhone OS 18_1 like Mac OS X) Version/18.1 Safari/604.1'],
  ['Chrome on iPad', '(iPad; CPU OS 18_1 like Mac OS X) CriOS/131.0 Safari/604.1'],
  ['Chrome on Android', '(Linux; Android 10; K) Chrome/131.0 Mobile Safari/537.36'],
  ['Edge on Windows', '(Windows NT 10.0; Win64; x64) Chrome/131.0 Safari/537.36 Edg/131.0'],
  ['Firefox on Mac', '(Macintosh; Intel Mac OS X 10.15; rv:133.0) Gecko/20100101 Firefox/133.0'],
  ['Browser on a computer', ''],
])('a browser is named "%s"', (name, userAgent) => {
  Object.assign(globalThis, { navigator: { userAgent }, location: { origin: '' } });
  jest.isolateModules(() => expect(jest.requireActual('./platform.web').deviceName).toBe(name));
});
