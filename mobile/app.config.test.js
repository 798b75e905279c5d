/* global afterEach, expect, test */
const createAppConfig = require('./app.config');

afterEach(() => {
  delete process.env.KARWAN_API_URL;
  delete process.env.KARWAN_INVITE_URL;
});

test.each([undefined, 'http://karwan.example', 'karwan.example', 'https://karwan.example/api/v1'])(
  'a production build refuses the API address %p',
  (apiUrl) => {
    if (apiUrl) process.env.KARWAN_API_URL = apiUrl;

    expect(() => createAppConfig({ config: {} })).toThrow('KARWAN_API_URL must be an HTTPS origin');
  },
);

test('app links use the invite address when it is set', () => {
  process.env.KARWAN_API_URL = 'https://api.karwan.example';
  process.env.KARWAN_INVITE_URL = 'https://karwan.example/';

  const { android, ios } = createAppConfig({ config: {} });

  expect(ios.associatedDomains).toEqual(['applinks:karwan.example']);
  expect(android.intentFilters[0].data[0].host).toBe('karwan.example');
});
